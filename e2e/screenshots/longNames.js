import { capture, test } from '../support';
import { TOUR_BY_AREA } from '../support/tours';

for (const [area, runTour] of Object.entries(TOUR_BY_AREA)) {
  test(`the ${area} screens with the longest names`, ({ openPhone }) =>
    runTour({ openPhone, inspect: (phone, name) => capture(phone, `long-names-${name}`) }));
}
