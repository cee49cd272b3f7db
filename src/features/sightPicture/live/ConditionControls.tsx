import type { ReactElement } from 'react';

import { TIME_OPTIONS, WEATHER_OPTIONS } from '../../../components/scene/conditionOptions';
import type { TimeOfDay, Weather } from '../../../domain/scene/sceneConfig';
import type { LowVisibilityMinimum } from '../../../domain/sightPicture/lowVisibility';
import { Field } from '../../../ui/Field';
import { SegmentedControl } from '../../../ui/SegmentedControl';

/** Fog is always that of a minimum. */
export type LiveWeather = Exclude<Weather, 'lowVis'> | LowVisibilityMinimum;

const VISUAL_WEATHER_OPTIONS = WEATHER_OPTIONS.filter((option) => option.value !== 'lowVis');

interface ConditionControlsProps {
  minimums: LowVisibilityMinimum[];
  timeOfDay: TimeOfDay;
  weather: LiveWeather;
  onTimeChange: (timeOfDay: TimeOfDay) => void;
  onWeatherChange: (weather: LiveWeather) => void;
}

export function ConditionControls({
  minimums,
  timeOfDay,
  weather,
  onTimeChange,
  onWeatherChange,
}: ConditionControlsProps): ReactElement {
  const minimumOptions = minimums.map((minimum) => ({ value: minimum, label: minimum.label }));
  return (
    <>
      <Field label="Time of day">
        <SegmentedControl label="Time" options={TIME_OPTIONS} value={timeOfDay} onChange={onTimeChange} />
      </Field>
      <Field label="Weather" hint="Each CAT puts you at its minimum, in fog.">
        <SegmentedControl<LiveWeather>
          label="Weather"
          options={VISUAL_WEATHER_OPTIONS}
          value={weather}
          onChange={onWeatherChange}
        />
        <SegmentedControl<LiveWeather>
          label="Fog at the minimum"
          options={minimumOptions}
          value={weather}
          onChange={onWeatherChange}
        />
      </Field>
    </>
  );
}
