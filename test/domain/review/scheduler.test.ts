import * as fc from 'fast-check';

import { isCardDue } from '../../../src/domain/review/reviewCard';
import { getRecallProbability, scheduleCard } from '../../../src/domain/review/scheduler';
import { formatDay, getCalendarDay } from '../../../src/domain/units/calendarDay';

const TODAY = 20_800;
// Minutes that UTC is ahead of local time.
const SYDNEY = -660;
const LOS_ANGELES = 480;

function scheduleNewCard(grade, day = TODAY) {
  return scheduleCard('key', undefined, grade, day);
}

function getDay(isoTime, timezoneOffsetMinutes) {
  return getCalendarDay(Date.parse(isoTime), timezoneOffsetMinutes);
}

describe('scheduleCard', () => {
  it('keeps a missed card due today', () => {
    expect(isCardDue(scheduleNewCard('again'), TODAY)).toBe(true);
  });

  it('gives a known card a longer interval than a shaky one', () => {
    expect([scheduleNewCard('hard').dueDay, scheduleNewCard('good').dueDay]).toEqual([TODAY + 1, TODAY + 2]);
  });

  it('lengthens the interval at each successful review', () => {
    const firstCard = scheduleNewCard('good');
    const secondCard = scheduleCard('key', firstCard, 'good', firstCard.dueDay);
    expect(secondCard.dueDay - secondCard.lastReviewDay).toBeGreaterThan(2 * (firstCard.dueDay - TODAY));
  });

  it('gives a storable card and an interval of 0 to 180 days for any grades and clock changes', async () => {
    const reviews = fc.array(
      fc.tuple(fc.constantFrom('again', 'hard', 'good'), fc.integer({ min: -4000, max: 4000 })),
      { maxLength: 40 },
    );
    const property = fc.property(reviews, (gradesAndOffsets) => {
      let card;
      for (const [grade, dayOffset] of gradesAndOffsets) {
        card = scheduleCard('key', card, grade, TODAY + dayOffset);
        const intervalDays = card.dueDay - card.lastReviewDay;
        expect(intervalDays >= 0 && intervalDays <= 180).toBe(true);
        expect(card.stability >= 0.001 && card.difficulty >= 1 && card.difficulty <= 10).toBe(true);
      }
    });
    await fc.assert(property, { seed: 320 });
  });
});

describe('across midnight', () => {
  const card = scheduleNewCard('hard', getDay('2027-01-10T23:58-08:00', LOS_ANGELES));

  it('does not make a card due before local midnight', () => {
    expect(isCardDue(card, getDay('2027-01-10T23:59-08:00', LOS_ANGELES))).toBe(false);
  });

  it('makes a one-day card due at local midnight', () => {
    expect(isCardDue(card, getDay('2027-01-11T00:00-08:00', LOS_ANGELES))).toBe(true);
  });

  it('does not start a new day at midnight UTC', () => {
    expect(formatDay(getDay('2027-01-11T00:30Z', LOS_ANGELES))).toBe('Sun 10 Jan 2027');
  });
});

describe('across a time zone change', () => {
  const card = scheduleNewCard('good', getDay('2027-01-11T09:00+11:00', SYDNEY));

  it('does not make a card due when flying west sets the date back', () => {
    expect(isCardDue(card, getDay('2027-01-10T23:00-08:00', LOS_ANGELES))).toBe(false);
  });

  it('makes the card due on the same calendar date in the new zone', () => {
    const dueFlags = ['2027-01-12T23:59-08:00', '2027-01-13T00:00-08:00'].map((time) =>
      isCardDue(card, getDay(time, LOS_ANGELES)),
    );
    expect(dueFlags).toEqual([false, true]);
  });
});

describe('with a clock set back', () => {
  const card = scheduleNewCard('good', TODAY + 365);

  it('does not hide a card that was reviewed under the later date', () => {
    expect(isCardDue(card, TODAY)).toBe(true);
  });

  it('schedules it as a second review on the same day', () => {
    expect(scheduleCard('key', card, 'good', TODAY).stability).toBe(
      scheduleCard('key', card, 'good', TODAY + 365).stability,
    );
  });

  it('keeps the recall probability at 1', () => {
    expect(getRecallProbability(card, TODAY)).toBe(1);
  });
});
