import type { AuditTables } from '../audit/tables';
import type { AccountTables } from '../auth/tables';
import type { CompanyTables } from '../company/tables';
import type { KioskTables } from '../kiosk/tables';
import type { PayrollTables } from '../payroll/tables';
import type { PeopleTables } from '../people/tables';
import type { PunchTables } from '../punches/tables';
import type { ScheduleTables } from '../schedules/tables';
import type { InstallationTables } from '../secrets/tables';
import type { TimesheetTables } from '../timesheet/tables';
import type { VerificationTables } from '../verification/tables';

export interface Tables
  extends
    AuditTables,
    AccountTables,
    CompanyTables,
    InstallationTables,
    KioskTables,
    PayrollTables,
    PeopleTables,
    PunchTables,
    ScheduleTables,
    TimesheetTables,
    VerificationTables {}
