import { passwordChangeInput, signInInput } from '@fsc/domain/accounts/credentials';
import { commands } from '@fsc/domain/commands/registry';
import { pageQuery } from '@fsc/domain/search/filter-schemas';
import { lowerCase, upperFirst } from 'es-toolkit';
import { commandKey } from '../commands/key';
import { reply } from './replies';
import {
  answers,
  arrayOf,
  bodyOf,
  boolean,
  inPath,
  inQuery,
  json,
  jsonSchemaOf,
  object,
  orNull,
  string,
} from './vocabulary';

const commandParameters = [
  {
    name: 'Idempotency-Key',
    in: 'header',
    description: 'A key that this user has sent before gets its first answer again',
    schema: jsonSchemaOf(commandKey),
  },
  { name: 'dryRun', in: 'query', description: 'Check, and save nothing', schema: boolean },
];

export const commandPaths = Object.fromEntries(
  Object.entries(commands).map(([name, { input }]) => {
    const post = {
      operationId: name,
      tags: ['Commands'],
      summary: upperFirst(lowerCase(name)),
      parameters: commandParameters,
      requestBody: bodyOf(input),
      responses: answers('What became of the command', json(reply('Outcome'))),
    };
    return [`/api/commands/${name}`, { post }];
  }),
);

const refreshToken = { required: true, content: json(object({ refreshToken: string })) };

export const authPaths = {
  '/api/auth/sign-in': {
    post: {
      operationId: 'signIn',
      tags: ['Sign-in'],
      summary: 'Sign in',
      security: [],
      requestBody: bodyOf(signInInput),
      responses: answers('An access token for 15 minutes', json(reply('Grant'))),
    },
  },
  '/api/auth/refresh': {
    post: {
      operationId: 'refresh',
      tags: ['Sign-in'],
      summary: 'Get a new access token',
      security: [],
      requestBody: refreshToken,
      responses: answers('The refresh token stays the same', json(reply('Grant'))),
    },
  },
  '/api/auth/sign-out': {
    post: {
      operationId: 'signOut',
      tags: ['Sign-in'],
      summary: 'Revoke a refresh token and its access tokens',
      security: [],
      requestBody: refreshToken,
      responses: answers('Signed out', json(object())),
    },
  },
  '/api/auth/password': {
    post: {
      operationId: 'changePassword',
      tags: ['Sign-in'],
      summary: 'Change your own password',
      requestBody: bodyOf(passwordChangeInput),
      responses: answers('Your other devices are signed out', json(object())),
    },
  },
};

const complaintPage = object({ items: arrayOf(reply('Complaint')), next: orNull(string) });

export const readPaths = {
  '/api/complaints': {
    get: {
      operationId: 'listComplaints',
      tags: ['Reads'],
      summary: 'Search the complaints that you may read',
      parameters: inQuery(pageQuery),
      responses: answers('Their main fields, newest first', json(complaintPage)),
    },
  },
  '/api/complaints/{id}': {
    get: {
      operationId: 'getComplaint',
      tags: ['Reads'],
      summary: 'Read a complaint',
      parameters: [inPath('id')],
      responses: answers('The complaint with all its records', json(reply('Complaint'))),
    },
  },
  '/healthz': {
    get: {
      operationId: 'health',
      tags: ['Reads'],
      summary: 'Check the server',
      security: [],
      responses: answers('The server and its database answer', json(object({ status: string }))),
    },
  },
};
