import type { ChildPermission } from '../../data/family/records';

export interface FamilyParams {
  MyFamily: undefined;
  AddChild: undefined;
  EditChild: { childId: string };
  Child: { childId: string };
  ChildLogin: { childId: string };
  /** The permission that goes on once a card confirms the consent. */
  ConfirmConsent: { childId: string; permission: ChildPermission };
  ChildSignIn: undefined;
  InviteGuardian: { childId: string };
  GuardianInvitation: { token: string };
  ConsentReview: { parentId: string };
}
