import type { LiveMessage } from '@fsc/domain/sync/protocol';
import type { Sync } from '../sync/sync';
import type { Workspace } from '../workspace';

type Push = Extract<LiveMessage, { type: 'complaint' }>;

/** A push applies only on the version that it follows. On any other, a sync sorts things out. */
function applyPush(
  { documents }: Workspace,
  sync: Sync,
  { follows, document }: Push,
): Promise<void> {
  return documents.change((held) => {
    const version = held.get(document.key)?.version;
    if (version === follows) return { put: [[document.key, document]] };
    if (version !== document.version) void sync.run();
    return {};
  });
}

export async function handleMessage(
  workspace: Workspace,
  sync: Sync,
  message: LiveMessage,
): Promise<void> {
  if (message.type === 'pong') return;
  if (message.type === 'complaint') return sync.between(() => applyPush(workspace, sync, message));

  if (message.type === 'notification') {
    workspace.events.emit('notification', message.payload, message.id);
  } else {
    workspace.events.emit('accessInDoubt');
  }
  if (message.type === 'removed') {
    await sync.between(() => workspace.documents.change(() => ({ remove: [message.key] })));
  }
  await sync.run();
}
