import {createScaledClock} from '../../dev/fakes/clock/createScaledClock';
import type {DeviceState} from '../../dev/fakes/deviceState';
import {startFakes} from '../support/startFakes';
import {describeDeviceContract} from './device';
import {
  describeHeadingContract,
  describeLifecycleContract,
  describeLocationContract,
  describeNetworkContract,
} from './eventSources';
import {describeFileSystemContract} from './fileSystem';
import {describeKeyValueStoreContract} from './keyValueStore';
import {describeNotifierContract} from './notifier';
import {describePermissionsContract} from './permissions';
import {describeLinksContract, describeSharingContract} from './sharing';
import {describeSpeechContract} from './speech';
import {describeTranslatorContract} from './translator';

const DAY_MS = 86_400_000;
// The harness answers these URLs in memory.
const RESPONSE_URL = 'http://127.0.0.1/response';
const STALLED_URL = 'http://127.0.0.1/stalled';
const GRANTED: Partial<DeviceState> = {
  locationPermission: 'granted',
  notificationsPermission: 'granted',
};

describeFileSystemContract(() => {
  let response: Response;
  let userAgent: string | undefined;
  const {services} = startFakes({
    fetch: (url, {headers, signal}) =>
      new Promise((resolve, reject) => {
        userAgent = new Headers(headers).get('User-Agent') ?? undefined;
        signal?.addEventListener('abort', () => reject(new Error('Aborted')));
        if (url === RESPONSE_URL) {
          resolve(response);
        }
      }),
  });
  return {
    files: services.files,
    serveResponse(status, body) {
      response = new Response(body.slice(), {status});
      return RESPONSE_URL;
    },
    serveStalledResponse: () => STALLED_URL,
    getLastUserAgent: () => userAgent,
  };
});

describeKeyValueStoreContract(() => startFakes().services.keyValueStore);

describeLifecycleContract(() => {
  const {services, device} = startFakes();
  return {
    source: services.lifecycle,
    emit: isForeground => device.setState({isForeground}),
  };
});

describeNetworkContract(() => {
  const {services, device} = startFakes();
  return {
    source: services.network,
    emit: ({isConnected, isCellular}) =>
      device.setState({isAirplaneMode: !isConnected, isCellular}),
  };
});

describeLocationContract(() => {
  const {services, device} = startFakes({device: GRANTED});
  return {
    source: services.location,
    emit: position => device.setState({position}),
  };
});

describeHeadingContract(() => {
  const {services, device} = startFakes({device: GRANTED});
  return {
    source: services.heading,
    emit: heading => device.setState({heading}),
  };
});

describeDeviceContract(() => {
  const {services, device, disk, records} = startFakes();
  return {
    device: services.device,
    setFreeBytes(freeBytes) {
      device.setState({reportsFreeSpace: freeBytes !== null});
      disk.setFreeBytes(freeBytes ?? 0);
    },
    isKeepAwakeEnabled: () => records.isKeepAwakeEnabled,
  };
});

describePermissionsContract(() => {
  const {services, device} = startFakes();
  return {
    permissions: services.permissions,
    setPromptAnswer: promptAnswer => device.setState({promptAnswer}),
  };
});

describeNotifierContract(() => {
  const clock = createScaledClock();
  const fake = startFakes({clock, device: GRANTED});
  return {
    notifier: fake.services.notifier,
    getPending: () =>
      fake
        .getPendingNotifications()
        .map(({payload, timeMs}) => ({id: payload.id, timeMs})),
    deliverAndTap(id) {
      clock.skipTime(DAY_MS);
      fake.tapNotification(id);
    },
  };
});

describeTranslatorContract(() => {
  const {services, device} = startFakes();
  return {
    translator: services.translator,
    setAvailability: translationAvailability =>
      device.setState({translationAvailability}),
    setFailingText: text => device.setState({failingTranslationTexts: [text]}),
  };
});

describeSpeechContract(() => {
  const clock = createScaledClock();
  return {
    speech: startFakes({clock}).services.speech,
    finishUtterance: () => clock.skipTime(DAY_MS),
  };
});

describeSharingContract(() => {
  const {services, records, setNextPickedFile} = startFakes();
  return {
    sharing: services.sharing,
    getSharedText: () => records.sharedFiles.at(-1)?.text,
    setPickedText: text =>
      setNextPickedFile(
        text === null ? {status: 'cancelled'} : {status: 'picked', text},
      ),
  };
});

describeLinksContract(() => {
  const {services, records} = startFakes();
  return {links: services.links, getOpenedUrls: () => records.openedUrls};
});
