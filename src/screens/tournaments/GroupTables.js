import { GroupTable } from '../../components/tournaments/GroupTable';
import { Hint } from '../../components/ui/Hint';
import { useProfileId } from '../../stores/authStore';

/** Every group's table. During the group stage the viewer's own comes first, with its fixtures. */
export function GroupTables({ tournament }) {
  const tables = tournament.group_tables;
  const profileId = useProfileId();
  const ownTable = tables.find(
    (table) => !table.is_final && table.rows.some((row) => row.profile_id === profileId),
  );
  const orderedTables = ownTable ? [...new Set([ownTable, ...tables])] : tables;

  return (
    <>
      {orderedTables.map((table) => (
        <GroupTable
          key={table.label}
          table={table}
          tournament={tournament}
          isInitiallyExpanded={table === ownTable}
        />
      ))}
      <Hint>
        The top two in each group go through. A win is 2 points, and rack difference splits a tie.
      </Hint>
    </>
  );
}
