import type { EntryFormat } from '../entries/entryFormat';
import { BEARING, FREQUENCIES, parseIdent } from '../entries/navigationFormats';
import type { Receiver, Tuning } from '../flight';
import { rejectEntry } from '../messages';
import { createEntryField } from '../page/fields';
import { padDigits } from '../page/formatValue';
import type { Field, PageContext, PageView, Update } from '../page/pageView';
import { drawBrackets, drawEditable, large, small } from '../page/text';
import { updateFlight } from '../page/updates';
import { findAutomaticTuning, getStations } from '../radioTuning';

function setTuning(context: PageContext, receiver: Receiver, tuning: Tuning | undefined): Update {
  return updateFlight(context, { tunings: { ...context.flight.tunings, [receiver]: tuning } });
}

function findTuning(context: PageContext, receiver: Receiver): Tuning | undefined {
  return context.flight.tunings[receiver] ?? findAutomaticTuning(context, receiver);
}

/** Parses an ident or a frequency, with or without the slash that separates them on the page. */
function parseTuning({ database }: PageContext, receiver: Receiver, text: string): Tuning {
  const stations = getStations(database, receiver);
  const entry = text.replace(/^\/|\/$/g, '');
  if (/^[A-Z]/.test(entry)) {
    const ident = parseIdent(entry, 4);
    return stations.find((station) => station.ident === ident) ?? rejectEntry('NOT IN DATABASE');
  }
  const frequency = FREQUENCIES[receiver].parse(entry);
  return stations.find((station) => station.frequency === frequency) ?? { frequency };
}

/** A station that the crew tuned has a large ident, and an automatically tuned one a small ident. */
function createStationField(context: PageContext, receiver: Receiver, label: string): Field {
  const tuning = findTuning(context, receiver);
  const isManual = context.flight.tunings[receiver] !== undefined;
  const parts = [
    tuning?.ident ? drawEditable(tuning.ident, isManual) : drawBrackets(3),
    large('cyan', '/'),
    tuning
      ? drawEditable(FREQUENCIES[receiver].format(tuning.frequency), !tuning.ident)
      : large('cyan', '[  . ]'),
  ];
  return {
    label,
    value: label.startsWith('FREQ') ? parts.reverse() : parts,
    onEnter: (text) => setTuning(context, receiver, parseTuning(context, receiver, text)),
    onClear: isManual ? () => setTuning(context, receiver, undefined) : undefined,
  };
}

/** Entering a course makes the tuning manual. F marks the front course of a localiser. */
function createCourseField(context: PageContext, receiver: Receiver): Field {
  const tuning = findTuning(context, receiver);
  if (!tuning) return { label: 'CRS', value: '---' };
  const prefix = receiver === 'landingSystem' ? 'F' : '';
  const format: EntryFormat<number> = {
    parse: (text) => BEARING.parse(text.startsWith(prefix) ? text.slice(prefix.length) : text),
    format: (courseDeg) => prefix + padDigits(courseDeg, 3),
  };
  return createEntryField(
    format,
    context.flight.tunings[receiver]?.courseDeg,
    (courseDeg) => setTuning(context, receiver, { ...tuning, courseDeg }),
    {
      label: 'CRS',
      fallback:
        tuning.courseDeg === undefined ? drawBrackets(3) : small('cyan', format.format(tuning.courseDeg)),
    },
  );
}

function createBfoField(context: PageContext, receiver: 'adf1' | 'adf2'): Field | undefined {
  const tuning = findTuning(context, receiver);
  if (!tuning) return undefined;
  const setBfo = (isBfoOn: boolean): Update => setTuning(context, receiver, { ...tuning, isBfoOn });
  const name = `${receiver.toUpperCase()} BFO`;
  if (tuning.isBfoOn) return { value: large('cyan', ` ${name} `), onClear: () => setBfo(false) };
  return { value: small('cyan', receiver === 'adf1' ? `←${name}` : `${name}→`), onPress: () => setBfo(true) };
}

export function createRadioNavigationPage(context: PageContext): PageView {
  return {
    title: 'RADIO NAV',
    fields: {
      L1: createStationField(context, 'vor1', 'VOR1/FREQ'),
      R1: createStationField(context, 'vor2', 'FREQ/VOR2'),
      L2: createCourseField(context, 'vor1'),
      R2: createCourseField(context, 'vor2'),
      L3: createStationField(context, 'landingSystem', ' ILS/FREQ'),
      L4: createCourseField(context, 'landingSystem'),
      L5: createStationField(context, 'adf1', 'ADF1/FREQ'),
      R5: createStationField(context, 'adf2', 'FREQ/ADF2'),
      L6: createBfoField(context, 'adf1'),
      R6: createBfoField(context, 'adf2'),
    },
  };
}
