import type { places as tr } from '../tr/places';

export const places: typeof tr = {
  map: {
    recentre: 'Recentre the map',
    failed: 'The map cannot be shown',
    wheelHint: 'Hold Ctrl and scroll to zoom',
    touchHint: 'Move the map with two fingers',
  },
  picker: {
    placeholder: 'Province, district, port or zone',
    search: 'Search places',
    promptTitle: 'Where?',
    prompt: 'Type a province, district, port, border gate or industrial zone.',
    nothingTitle: 'Nothing found for “{{text}}”',
    nothing: 'Try the name of the district, or pick the place on the map.',
    onMap: 'Pick on the map',
    here: 'My location',
    noPosition: 'Your location is not available. Allow location access, or search for the place.',
    mapTitle: 'Pick on the map',
    tapMap: 'Tap the map to mark the place.',
    withoutMap: 'You can choose the province and district below.',
    approximate: 'The pin is at the centre of the district. Tap the map for the exact place.',
    check: 'Correct the province or district if it is wrong.',
    province: 'Province',
    district: 'District',
    choose: 'Choose',
    confirm: 'Use this place',
  },
  kinds: {
    province: 'Province',
    district: 'District',
    port: 'Port',
    border_gate: 'Border gate',
    industrial_zone: 'Industrial zone',
    town: 'Town',
    neighbourhood: 'Neighbourhood',
  },
  route: {
    map: 'Map of the route from {{from}} to {{to}}',
    driving: '{{duration}} driving',
    estimate: 'Estimated route: the line does not follow the road exactly.',
    finding: 'Working out the route…',
  },
  directions: {
    copied: 'No navigation app could be opened. The coordinates were copied.',
  },
};
