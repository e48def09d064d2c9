import { Loaded } from '..';
import type { ChildSummary } from '../../data/account/privacy/calls';
import type { Loadable } from '../../data/loadable';
import { Menu, type MenuItem } from '../Menu';

export interface ChildDataMenusProps {
  family: Loadable<ChildSummary[]>;
  buildChildMenu: (child: ChildSummary) => MenuItem[];
}

/** One menu of export and erasure actions for each child. */
export function ChildDataMenus({ family, buildChildMenu }: ChildDataMenusProps) {
  return (
    <Loaded state={family}>
      {(children) =>
        children.map((child) => (
          <Menu key={child.id} title={child.firstName} items={buildChildMenu(child)} />
        ))
      }
    </Loaded>
  );
}
