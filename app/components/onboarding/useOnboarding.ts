import {useState} from 'react';

import {useUpdateSettings} from '../../providers/useUpdateSettings';
import {useAppDispatch} from '../../redux/hooks';
import {requestPermission} from '../../redux/permissions';
import type {PermissionName} from '../../services/platform/device';
import {useBackButton} from '../../ui/useBackButton';

export const PANELS = ['purpose', 'location', 'notifications'] as const;

export type PanelName = (typeof PANELS)[number];

interface Onboarding {
  panel: PanelName;
  /** A system prompt is open. */
  isPrompting: boolean;
  /** Requests the panel's permission, if it has one, and moves on whatever the answer. */
  acceptPanel(): Promise<void>;
  /** Moves on without a system prompt. */
  declinePanel(): void;
  /** Stops at the first and the last panel. */
  movePanel(offset: -1 | 1): void;
}

export function useOnboarding(): Onboarding {
  const dispatch = useAppDispatch();
  const updateSettings = useUpdateSettings();
  const [panelIndex, setPanelIndex] = useState(0);
  const [isPrompting, setIsPrompting] = useState(false);
  const panel = PANELS[panelIndex];

  function movePanel(offset: -1 | 1): void {
    if (PANELS[panelIndex + offset]) {
      setPanelIndex(panelIndex + offset);
    }
  }

  function leavePanel(isGranted: boolean): void {
    if (panel === 'notifications') {
      updateSettings({notifyEnabled: isGranted, onboardingDone: true});
    } else {
      movePanel(1);
    }
  }

  /** Resolves to whether the user granted `name`. */
  async function promptForPermission(name: PermissionName): Promise<boolean> {
    setIsPrompting(true);
    const status = await dispatch(requestPermission(name));
    setIsPrompting(false);
    return status === 'granted';
  }

  useBackButton(panelIndex > 0, () => movePanel(-1));

  return {
    panel,
    isPrompting,
    acceptPanel: async () =>
      leavePanel(panel !== 'purpose' && (await promptForPermission(panel))),
    declinePanel: () => leavePanel(false),
    movePanel,
  };
}
