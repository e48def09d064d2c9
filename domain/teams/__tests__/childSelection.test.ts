import { suggestSelections, toggleSelection } from '../childSelection';

const lucia = { id: 'child-1', firstName: 'Lucía', birthYear: 2017 };
const mateo = { id: 'child-2', firstName: 'Mateo', birthYear: 2017 };
const buildPlayer = (id, firstName, birthYear = null) => ({
  id,
  firstName,
  lastInitial: 'R',
  birthYear,
});

describe('suggestSelections', () => {
  test('matches a named player regardless of case and accents', () => {
    const selections = suggestSelections([buildPlayer('player-1', 'LUCIA')], [lucia, mateo]);
    expect(selections).toEqual([{ childId: 'child-1', playerId: 'player-1' }]);
  });

  test('does not match a different birth year', () => {
    expect(suggestSelections([buildPlayer('player-1', 'Mateo', 2012)], [mateo])).toEqual([]);
  });

  test('does not choose between two players with the same name', () => {
    const players = [buildPlayer('player-1', 'Mateo'), buildPlayer('player-2', 'Mateo')];
    expect(suggestSelections(players, [mateo])).toEqual([]);
  });

  test('selects an only child when the invitation names nobody', () => {
    expect(suggestSelections([], [mateo])).toEqual([{ childId: 'child-2' }]);
  });

  test('selects neither of two children when the invitation names nobody', () => {
    expect(suggestSelections([], [lucia, mateo])).toEqual([]);
  });
});

describe('toggleSelection', () => {
  const selection = { childId: 'child-1', playerId: 'player-1' };

  test('removes an existing selection', () => {
    expect(toggleSelection([selection], selection)).toEqual([]);
  });

  test('replaces the child selected for the same player', () => {
    const replacement = { childId: 'child-2', playerId: 'player-1' };
    expect(toggleSelection([selection], replacement)).toEqual([replacement]);
  });

  test('moves a child from one player to another', () => {
    const replacement = { childId: 'child-1', playerId: 'player-2' };
    expect(toggleSelection([selection], replacement)).toEqual([replacement]);
  });

  test('keeps siblings who replace no player', () => {
    expect(toggleSelection([{ childId: 'child-1' }], { childId: 'child-2' })).toHaveLength(2);
  });
});
