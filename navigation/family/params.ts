export interface FamilyParams {
  MyFamily: undefined;
  AddChild: undefined;
  EditChild: { childId: string };
}
