import { screen } from '@testing-library/react-native';

import { buildRivalOffers } from './dealFixtures';
import { pressButton, pressControl } from './interactions';
import { renderApp } from './renderApp';

export const RENT_WARNING =
  'The property is advertised at £1,250 pcm. Accepting £1,300 pcm is unlawful for most lets in England.';

export function renderDeal(overrides?: Parameters<typeof buildRivalOffers>[0]) {
  const { deal, tables } = buildRivalOffers(overrides);
  return renderApp(`/deal/${deal.id}`, { tables });
}

export async function selectStage(stage: string) {
  await pressButton('Change stage');
  await pressControl('radio', stage);
}

export function findCurrentStage(stage: string) {
  return screen.findByRole('button', { name: `Current stage: ${stage}` });
}
