import { buildEvents } from '../../../../test/factories/orders';
import { listTimelineSteps } from './timelineSteps';

const PLACED = ['awaiting_payment', 'buyer'];
const PAID = ['paid', 'system'];
const SHIPPED = ['shipped', 'seller'];

const describeSteps = (...events) =>
  listTimelineSteps({
    side: 'buying',
    status: events.at(-1)[0],
    events: buildEvents(...events),
  }).map(step => `${step.name}: ${step.state}`);

test('a shipped order lists the steps still to come', () => {
  expect(describeSteps(PLACED, PAID, SHIPPED)).toEqual([
    'paid: done',
    'shipped: current',
    'delivered: upcoming',
    'confirmation_buying: upcoming',
  ]);
});

test('a dispute replaces the remaining steps with the decision', () => {
  expect(
    describeSteps(PLACED, PAID, SHIPPED, ['disputed', 'buyer']).slice(2),
  ).toEqual(['disputed_by_buyer: current', 'resolution: upcoming']);
});

test('an order that was never paid keeps its first step', () => {
  expect(describeSteps(PLACED, ['cancelled', 'system'])).toEqual([
    'awaiting_payment: done',
    'cancelled_by_system: done',
  ]);
});
