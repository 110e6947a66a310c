function defineSamples(
  firstTitle: string,
  firstContent: string,
  secondTitle: string,
  secondContent: string,
) {
  return { firstTitle, firstContent, secondTitle, secondContent };
}

/** The two rows that the List Editor previews for each list type. */
export const listPreview = {
  subitems: { first: 'Pick a date', second: 'Invite everyone' },
  standard: defineSamples('Tent and stakes', 'Check the rain fly', 'Head lamp', 'Spare batteries'),
  outline: defineSamples('Opening', 'Set the scene', 'Main idea', 'Three good reasons'),
  todo: defineSamples('Water the ferns', 'Twice a week', 'Book the ferry', 'Morning crossing'),
  shopping: defineSamples('Coffee beans', 'Medium roast', 'Oat milk', 'The barista kind'),
  miniList: defineSamples('Movie night', 'On Friday', 'Picnic', 'By the lake'),
  multiList: defineSamples('Paint the hall', 'Two coats', 'Plan the party', 'In the garden'),
  itinerary: defineSamples('Flight to Oslo', 'Window seat', 'Harbor walk', 'Bring a jacket'),
  packWeight: defineSamples('Tent', 'With rain fly', 'Stakes', 'Aluminum'),
  waypoints: defineSamples('Trailhead', 'Park by the gate', 'Blue Lake', 'Last water'),
  mileage: defineSamples('Client visit', 'Round trip', 'Airport run', 'Toll road'),
  expenditures: defineSamples('Lunch', 'With the team', 'Bus fare', 'Day pass'),
  account: defineSamples('Refund', 'Returned book', 'Interest', 'Monthly'),
  contacts: defineSamples('Ada Moreno', 'Next door', 'Ben Okafor', 'Climbing partner'),
  business: defineSamples('Harbor Bakery', 'Try the rye', 'Spoke & Wheel', 'Quick repairs'),
  diary: defineSamples('First snow', 'Walked to the pier.', 'Soup night', 'Everyone stayed late.'),
  catalog: defineSamples('Pocket knife', 'A gift', 'Camp mug', 'Enamel'),
  faq: defineSamples('Where is the key?', 'In the lockbox.', 'When is checkout?', 'At eleven.'),
  faq2: defineSamples('Where is the key?', 'In the lockbox.', 'When is checkout?', 'At eleven.'),
  data: defineSamples('Week 1', 'A slow start', 'Week 2', 'Picking up'),
} as const;
