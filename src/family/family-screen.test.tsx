import { screen } from '@testing-library/react-native';

import type { FamilyMember } from '@/api/schema';
import { buildFamilyMember } from '@test/api/family';
import { renderApp } from '@test/render-app';
import {
  disconnectNetwork,
  fillField,
  getButton,
  pressButton,
  pressControl,
} from '@test/screen-actions';

function renderFamily(...familyMembers: FamilyMember[]) {
  const familyConditions = [{ name: 'High blood pressure', aliases: ['hypertension'] }];
  return renderApp({ url: '/family', state: { familyMembers, familyConditions } });
}

async function fillNewRelative() {
  await pressButton('Add relative');
  await pressControl('radio', 'Sibling');
  await fillField('Condition', ' Lupus ');
}

describe('Family history', () => {
  it('lists a relative under their relation', async () => {
    await renderFamily(buildFamilyMember({ onsetAge: 52 }));

    expect(screen.getByRole('heading', { name: 'Parents' })).toBeOnTheScreen();
    expect(getButton('Parent, Type 2 diabetes, Began at age 52')).toBeOnTheScreen();
  });

  it('adds a relative with a condition in free text', async () => {
    await renderFamily();

    await fillNewRelative();
    await pressButton('Save');

    expect(
      await screen.findByLabelText('Sibling, Lupus, Age at onset not given'),
    ).toBeOnTheScreen();
  });

  it('fills the condition from a suggestion', async () => {
    await renderFamily();
    await pressButton('Add relative');

    await fillField('Condition', 'hyper');
    await pressButton('High blood pressure');

    expect(screen.getByLabelText('Condition')).toHaveDisplayValue('High blood pressure');
  });

  it('requires a relation and a condition', async () => {
    await renderFamily();
    await pressButton('Add relative');

    await pressButton('Save');

    expect(screen.getByText('Choose how they’re related to you.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a condition, or choose one below.')).toBeOnTheScreen();
  });

  it('repeats the same request after a failed save', async () => {
    const { server } = await renderFamily();
    server.failRoute('POST /family');
    await fillNewRelative();

    await pressButton('Save');
    await pressButton('Save');

    const [firstRequest, secondRequest] = server.listRequests('POST /family');
    expect(firstRequest?.body).toMatchObject({ condition: 'Lupus', requestId: expect.any(String) });
    expect(secondRequest?.body).toEqual(firstRequest?.body);
  });

  it('explains the limit on entries', async () => {
    const { server } = await renderFamily();
    server.failRoute('POST /family', 409, 'conflict');
    await fillNewRelative();

    await pressButton('Save');

    expect(screen.getByText(/Your family history is full/)).toBeOnTheScreen();
  });

  it('asks before discarding typed input', async () => {
    await renderFamily();
    await fillNewRelative();

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('clears the age at onset', async () => {
    const { server } = await renderFamily(buildFamilyMember({ onsetAge: 52 }));
    await pressButton(/Type 2 diabetes/);

    await fillField('Age at onset', '');
    await pressButton('Save');

    expect(server.state.familyMembers).toMatchObject([
      { condition: 'Type 2 diabetes', onsetAge: null },
    ]);
  });

  it('removes a relative after confirmation', async () => {
    await renderFamily(buildFamilyMember());
    await pressButton(/Type 2 diabetes/);

    await pressButton('Remove relative');
    await pressButton('Remove');

    expect(await screen.findByText('No relatives yet')).toBeOnTheScreen();
  });

  it('disables adding while offline', async () => {
    const { device } = await renderFamily(buildFamilyMember());

    await disconnectNetwork(device);

    expect(getButton('Add relative')).toBeDisabled();
  });
});
