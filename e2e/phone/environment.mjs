import { pathToFileURL } from 'node:url';
import { drawSignature } from '@fsc/dev/sample/pictures';
import { standInPlatform } from '@fsc/dev/stand-ins/platform';
import preset from 'jest-expo/jest-preset.js';
import { assignNew } from '../support/alerts.ts';
import { makePhoto, makeVideo } from '../support/media-files.ts';
import { complaintId } from '../support/sample.ts';
import { startServer } from '../support/server.ts';

const { default: TestEnvironment } = await import(pathToFileURL(preset.testEnvironment).href);

/**
 * The app runs inside Jest's sandbox, with React Native's globals. The server, and the real HTTP
 * and sockets that reach it, must run outside. Tests find them in the global `outside`.
 */
export default class PhoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    // React Native defines this as it starts, but its Jest preset does not.
    this.global.self = this.global;
    this.global.outside = {
      assignNew,
      complaintId,
      drawSignature,
      makePhoto,
      makeVideo,
      standInPlatform,
      startServer,
    };
  }
}
