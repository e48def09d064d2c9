import { create } from 'zustand';
import { watchIdentity, type Identity } from '../api/account/signIn';
import { keepOnlyCopiesOf } from './storedCopies';

/** Who is signed in: undefined until the saved sign-in has been read, null for nobody. */
export const useIdentity = create<{ identity: Identity | null | undefined }>(() => ({
  identity: undefined,
}));

export const followIdentity = () =>
  watchIdentity((identity) => {
    void keepOnlyCopiesOf(identity?.uid ?? null);
    useIdentity.setState({ identity });
  });
