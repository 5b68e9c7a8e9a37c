import { sql, type AliasedRawBuilder } from 'kysely';

/** As a subquery, which leaves the planner no choice of the table to start from. */
export function employeeNameIn(
  table: 'punches' | 'corrections' | 'payLines',
): AliasedRawBuilder<string, 'employeeName'> {
  return sql<string>`(select "name" from "employees"
    where "employees"."companyId" = ${sql.ref(`${table}.companyId`)}
      and "employees"."id" = ${sql.ref(`${table}.employeeId`)})`.as('employeeName');
}
