/** `standby` is a pump that its automatic control has stopped; `off` is one that is switched off. */
export type PumpState = 'running' | 'standby' | 'off' | 'lowPressure';
