import { type CSSProperties, type ReactElement, useState } from 'react';

import { colors } from '../../src/theme/tokens';
import type { NetworkMode } from '../fakes/timeline/createFakeNetwork';
import { addSamplePosts, fakeNetwork } from './fakeApi';
import { getPreviewOption } from './previewOptions';

const SAMPLE_LOG_QUERY = '?api=fake&posts=sample&records=128';

const MODE_LABELS: Record<NetworkMode, string> = {
  online: 'Online',
  slow: 'Slow',
  offline: 'Offline',
  dailyLimit: '429',
};

const BAR_STYLE: CSSProperties = {
  display: 'flex',
  flexWrap: 'wrap',
  alignItems: 'center',
  gap: 8,
  padding: 8,
  font: '12px system-ui',
  color: colors.secondary,
  colorScheme: 'dark',
  background: colors.field,
};

/** Restores the browser's appearance, which Tailwind's reset removes. */
const CONTROL_STYLE: CSSProperties = { all: 'revert' };

/** A bar above the app, in normal layout flow. */
export function FakeApiControls(): ReactElement {
  const [hasSamplePosts, setHasSamplePosts] = useState(getPreviewOption('posts') === 'sample');
  return (
    <div role="toolbar" aria-label="Development controls" style={BAR_STYLE}>
      <label>
        Fake API{' '}
        <select
          style={CONTROL_STYLE}
          onChange={(event) => fakeNetwork.setMode(event.target.value as NetworkMode)}
        >
          {Object.entries(MODE_LABELS).map(([mode, label]) => (
            <option key={mode} value={mode}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <button
        style={CONTROL_STYLE}
        disabled={hasSamplePosts}
        title="Shown after the next refresh of the timeline"
        onClick={() => {
          addSamplePosts();
          setHasSamplePosts(true);
        }}
      >
        Sample posts
      </button>
      <button
        style={CONTROL_STYLE}
        title="Fills an empty log and reloads"
        onClick={() => location.assign(SAMPLE_LOG_QUERY)}
      >
        Sample log
      </button>
    </div>
  );
}
