export const TIME_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'dusk', label: 'Dusk' },
  { value: 'night', label: 'Night' },
] as const;

export const WEATHER_OPTIONS = [
  { value: 'clear', label: 'Clear' },
  { value: 'haze', label: 'Haze' },
  { value: 'overcast', label: 'Overcast' },
  { value: 'lowVis', label: 'Low vis', accessibilityLabel: 'Low visibility' },
] as const;
