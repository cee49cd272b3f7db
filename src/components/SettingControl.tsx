import type { ReactElement } from 'react';

import type { Settings } from '../domain/userData/settings';
import { useAppContext, useSetting } from '../state/hooks';
import { Field } from '../ui/Field';
import type { IconName } from '../ui/Icon';
import { SegmentedControl, type SegmentOption } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';

interface SettingSelectorProps<Key extends keyof Settings> {
  settingKey: Key;
  label: string;
  hint?: string;
  options: readonly SegmentOption<Settings[Key]>[];
}

export function SettingSelector<Key extends keyof Settings>(props: SettingSelectorProps<Key>): ReactElement {
  const { settingKey, label, hint, options } = props;
  const { actions } = useAppContext();
  return (
    <Field label={label} hint={hint}>
      <SegmentedControl
        label={label}
        options={options}
        value={useSetting(settingKey)}
        onChange={(value) => actions.updateSettings({ [settingKey]: value })}
      />
    </Field>
  );
}

interface SettingSwitchProps {
  settingKey: 'haptics' | 'glanceMode' | 'recallMode';
  title: string;
  description: string;
  icon: IconName;
}

export function SettingSwitch({ settingKey, ...props }: SettingSwitchProps): ReactElement {
  const { actions } = useAppContext();
  return (
    <SwitchRow
      {...props}
      isOn={useSetting(settingKey)}
      onChange={(isOn) => actions.updateSettings({ [settingKey]: isOn })}
    />
  );
}
