import type { Dialect } from 'kysely';
import type { ComponentType } from 'react';

import type { BillingService } from './billing';
import type { ControllerService } from './controller';
import type { FileService } from './files';
import type { GraphicsService } from './graphics';
import type { HtmlViewProps } from './htmlView';
import type { Voice } from '../domain/speech/voice';

export interface SqliteConnection {
  /** Runs a statement without parameters. */
  getRows: <Row>(statement: string) => Promise<Row[]>;
  /** Returns the Kysely dialect on this same connection. */
  createDialect: () => Dialect;
  close: () => Promise<void>;
  /** Keeps a byte-for-byte copy of the database's files, closes the connection, then deletes the originals. */
  archive: () => Promise<void>;
}

export interface SpeechOptions {
  /** A multiple of normal speed, from 1 to 2. The adapter maps it to the engine's scale. */
  rate: number;
  voiceId: string;
}

export interface SpeechService {
  /** Returns the installed English voices that work offline, the preferred one first. */
  getVoices: () => Promise<Voice[]>;
  /** Resolves when the utterance ends, and rejects on an engine error. */
  speak: (text: string, options: SpeechOptions) => Promise<'finished' | 'stopped'>;
  stop: () => void;
}

export interface HapticsService {
  /** Does nothing on a device without a haptic motor. */
  play: (feedback: 'tick' | 'complete' | 'alert') => void;
}

export interface DisplayService {
  hideSplashScreen: () => void;
  /** Sets the colour behind the app, which shows during a rotation. */
  setWindowColor: (color: string) => void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock: () => () => void;
}

export interface LifecycleService {
  /** Calls `listener` each time the app enters or leaves the foreground. Returns the function that unsubscribes. */
  subscribeToActivity: (listener: (isActive: boolean) => void) => () => void;
  /** Calls `task` once the launch is over and the JavaScript thread is idle. Returns the function that cancels it. */
  runWhenIdle: (task: () => void) => () => void;
}

/** Everything that the app needs from the device. An entry point constructs it and passes it to `App`. */
export interface Services {
  openSqliteConnection: () => Promise<SqliteConnection>;
  /** A getter, so that the adapter is not loaded at launch. */
  getFileService: () => FileService;
  speech: SpeechService;
  haptics: HapticsService;
  display: DisplayService;
  graphics: GraphicsService;
  HtmlView: ComponentType<HtmlViewProps>;
  lifecycle: LifecycleService;
  billing: BillingService;
  controller: ControllerService;
  getTimeMs: () => number;
  createId: () => string;
}
