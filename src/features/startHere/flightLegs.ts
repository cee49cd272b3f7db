import { SCENES, type Scene } from './scenes';
import type { IconName } from '../../ui/Icon';

export type LegLink = { title: string; description: string } & (
  | { /** As `parseContentLink` reads it. */ link: string }
  | { route: 'SceneSetup' | 'QuizSetup' | 'PracticeList'; icon: IconName }
);

interface FlightLeg {
  title: string;
  scene: Scene;
  /** The text alternative of the scene. */
  pictureLabel: string;
  text: string;
  links: LegLink[];
}

export const FLIGHT_LEGS: [FlightLeg, ...FlightLeg[]] = [
  {
    title: 'At the gate',
    scene: SCENES.morningGate,
    pictureLabel: 'An A320 at the terminal at dawn, with the boarding bridge at its door',
    text: 'Come along on one flight, gate to gate. The aircraft starts the day dark and silent. The pilots wake it from memory, switch by switch, then read a short checklist to catch anything they missed.',
    links: [
      {
        link: 'panel/electrical',
        title: 'See the first switches',
        description: 'The electrical panel, overhead',
      },
      {
        link: 'normal/before-start-checklist',
        title: 'Run a checklist',
        description: 'The last one before the engines start',
      },
    ],
  },
  {
    title: 'Planning the trip',
    scene: SCENES.loading,
    pictureLabel: 'The A320 at the terminal by day, with baggage carts beside it',
    text: 'While the bags go in, the pilots type the route and the weight into a small computer called the MCDU. It works out the speeds, the fuel and the best height. Where the load sits matters too: an aircraft has to balance.',
    links: [
      { link: 'walkthrough/flight-plan-entry', title: 'Type in a route', description: 'One key at a time' },
      {
        link: 'calculator/weight-and-balance',
        title: 'Load the aircraft',
        description: 'Watch its balance move',
      },
    ],
  },
  {
    title: 'Taxi',
    scene: SCENES.taxi,
    pictureLabel: 'The A320 taxiing past the control tower',
    text: 'A tug pushes the aircraft back and the engines start. Barely above idle, they are enough to keep it rolling. The pilot steers with a small handle, the tiller, and follows a yellow line to the runway.',
    links: [
      { route: 'SceneSetup', icon: 'plane', title: 'Taxi it yourself', description: 'In the 3D cockpit' },
      { link: 'glossary/tiller', title: 'Look up a word', description: 'The glossary explains the jargon' },
    ],
  },
  {
    title: 'Takeoff',
    scene: SCENES.takeoff,
    pictureLabel: 'The A320 lifting off the runway, nose up, with its wheels still down',
    text: 'Past a speed called V1, the crew is committed to fly. Moments later the pilot eases the nose up and the wings take the weight. The wheels come up first, then the flaps, before the aircraft gets too fast for them.',
    links: [
      { link: 'display/pfd', title: 'Read the pilot’s screen', description: 'Speed, height and the horizon' },
      { link: 'limit/speeds', title: 'How fast is too fast?', description: 'The speed limits' },
    ],
  },
  {
    title: 'Cruise',
    scene: SCENES.cruise,
    pictureLabel: 'The A320 in level flight above the clouds',
    text: 'About eleven kilometres up, the autopilot flies and the pilots watch the fuel and the weather. No cables join their sidesticks to the wings. Computers pass on each command, and refuse one that would stall the aircraft.',
    links: [
      {
        link: 'article/normal-law',
        title: 'How the computers help',
        description: 'An article on fly-by-wire',
      },
      {
        link: 'schematic/hydraulic',
        title: 'Break something safely',
        description: 'Fail a pump and see what takes over',
      },
    ],
  },
  {
    title: 'If something fails',
    scene: SCENES.weather,
    pictureLabel: 'The A320 flying past a storm cloud',
    text: 'Most flights skip this part, but crews rehearse it for their whole career. Every vital system has a backup, and one engine is enough to fly on. One pilot keeps flying while the other works through the drill.',
    links: [
      {
        link: 'abnormal/engine-fire-in-flight',
        title: 'Handle an engine fire',
        description: 'Each step, and the reason for it',
      },
      {
        route: 'PracticeList',
        icon: 'hand',
        title: 'Find the switches',
        description: 'Practise on the panels',
      },
    ],
  },
  {
    title: 'Approach and landing',
    scene: SCENES.approach,
    pictureLabel: 'The A320 descending over the approach lights at sunset, with its wheels down',
    text: 'Radio beams lead the aircraft down a gentle three-degree slope, even in cloud. At an agreed height the pilots must see the runway or its lights. If they do not, they climb away and try again.',
    links: [
      {
        link: 'approach/ils-cat-i',
        title: 'Follow the beams',
        description: 'The everyday instrument approach',
      },
      {
        link: 'sight/3-nm/on-profile',
        title: 'Look out of the window',
        description: 'Too high, too low or just right?',
      },
    ],
  },
  {
    title: 'Back at the gate',
    scene: SCENES.nightGate,
    pictureLabel: 'The A320 at the terminal at night',
    text: 'The parking brake goes on, the engines wind down and the seat belt sign goes off. That was a whole flight. Everything you have seen is on the home screen, and Search finds the rest.',
    links: [
      {
        route: 'QuizSetup',
        icon: 'graduation-cap',
        title: 'See what stuck',
        description: 'Take a short quiz',
      },
    ],
  },
];
