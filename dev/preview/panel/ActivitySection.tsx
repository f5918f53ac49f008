import type {JSX} from 'react';

import type {SharedFile} from '../../../app/services/platform/integrations';
import type {DeviceRecords} from '../../fakes/createRecorder';
import {Section} from './controls';

interface Activity {
  label: string;
  text: string;
  href?: string;
  download?: string;
}

function getDataUrl({mimeType, text}: SharedFile): string {
  return `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
}

/** Returns the latest record of each kind. */
function listActivities(records: DeviceRecords): Activity[] {
  const file = records.sharedFiles.at(-1);
  const link = records.sharedLinks.at(-1);
  const url = records.openedUrls.at(-1);
  const directions = records.openedDirections.at(-1);
  const settingsPage = records.openedSettings.at(-1);
  const utterance = records.isSpeaking && records.utterances.at(-1);
  const activities: Array<Activity | false | '' | undefined> = [
    file && {
      label: 'Shared file',
      text: file.fileName,
      href: getDataUrl(file),
      download: file.fileName,
    },
    link && {label: 'Shared link', text: link.title, href: link.url},
    url && {label: 'Opened link', text: url, href: url},
    directions && {label: 'Directions to', text: directions.label},
    settingsPage && {label: 'Opened settings', text: settingsPage},
    utterance && {label: 'Speaking', text: utterance.text},
    records.isKeepAwakeEnabled && {label: 'Screen', text: 'Kept awake'},
  ];
  return activities.filter(activity => typeof activity === 'object');
}

export function ActivitySection({
  records,
}: {
  records: DeviceRecords;
}): JSX.Element {
  const activities = listActivities(records);
  return (
    <Section title="Sent to the phone">
      {activities.length === 0 && (
        <p className="note">Shared files, links and speech appear here.</p>
      )}
      {activities.map(({label, text, href, download}) => (
        <div key={label} className="row">
          {label}
          <a href={href} download={download} target="_blank" rel="noreferrer">
            {text}
          </a>
        </div>
      ))}
    </Section>
  );
}
