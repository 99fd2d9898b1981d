import { act, screen, within } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/buttons';
import { enterValues } from '../../../dev/testing/draftHarness';
import { renderFormFill } from '../../../dev/testing/formFillHarness';

const STATES = {
  id: 'states',
  items: [
    { id: 'good', label: 'In order', severity: 'none' },
    { id: 'broken', label: 'Broken', severity: 'major' },
  ],
};
const FIELDS = [
  { id: 'floor', type: 'reflist', listId: 'states' },
  { id: 'door', type: 'reflist', listId: 'states' },
  { id: 'note', type: 'text', isSessionHostOnly: true },
  { id: 'signature', type: 'signature' },
  { id: 'tenant', type: 'text', required: true },
];

async function openReview(...buttonNames) {
  const app = await renderFormFill(FIELDS, { lists: [STATES] });
  await act(async () =>
    enterValues(app.editor, { floor: 'good', door: 'broken', note: 'Late payer' }),
  );
  for (const name of buttonNames) {
    await pressButton(name);
  }
  return { ...app, review: within(await screen.findByTestId('review-list')) };
}

const listTexts = elements => elements.map(element => element.props.children);

test('missing answers and defects come before the sections', async () => {
  const { review } = await openReview('Review answers');

  expect(listTexts(review.getAllByRole('heading'))).toEqual([
    'Still to do',
    'Defects and wear',
    'Inspection',
  ]);
});

test('the review of a signature lists the covered answers only', async () => {
  const { review } = await openReview('Sign', /^Review what you sign/);

  expect(listTexts(review.getAllByText(/^(floor|door|note|signature|tenant)$/))).toEqual([
    'door',
    'floor',
    'door',
  ]);
});

test('an incomplete review has no Submit button', async () => {
  await openReview('Review answers');

  expect(screen.queryByRole('button', { name: 'Submit' })).not.toBeOnTheScreen();
});

test('a complete review submits the draft', async () => {
  const app = await renderFormFill(FIELDS, { lists: [STATES] });
  await act(async () => enterValues(app.editor, { tenant: 'Luca Rossi' }));
  await pressButton('Review answers');
  await screen.findByTestId('review-list');

  await pressButton('Submit');

  expect(await screen.findByText('Form sent')).toBeOnTheScreen();
});
