import { useActionState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { SystemActivityStore } from '../device/system-activity';
import { PanelIcon } from './PanelIcon';

/** The time that iOS grants to a background fetch. */
const FETCH_TIMEOUT_MS = 30_000;

export function SystemActivitySection({
  store,
}: {
  store: SystemActivityStore;
}): ReactElement {
  const { backgroundTask, lastOpenedUrl } = useStore(store);
  const [fetchStatus, runFetch, isFetching] = useActionState(async () => {
    const signal = AbortSignal.timeout(FETCH_TIMEOUT_MS);
    const [result] = await Promise.allSettled([backgroundTask?.(signal)]);
    const isComplete = result.status === 'fulfilled' && !signal.aborted;
    return `${isComplete ? 'Finished' : 'Interrupted'} at ${new Date().toLocaleTimeString()}`;
  }, 'A phone does this every 15 minutes at best');

  return (
    <section>
      <div className="panel-section-header">
        <h2>Operating system</h2>
      </div>
      <form className="panel-card" action={runFetch}>
        <button className="panel-row" disabled={isFetching}>
          <PanelIcon name="cloud-sync-outline" />
          <span className="panel-row-label">
            Run background fetch
            <small>{isFetching ? 'Running…' : fetchStatus}</small>
          </span>
        </button>
        <div className="panel-row">
          <PanelIcon name="open-in-new" />
          <span className="panel-row-label">
            Last call, text or email
            <small className="panel-url">{lastOpenedUrl ?? 'None yet'}</small>
          </span>
        </div>
      </form>
    </section>
  );
}
