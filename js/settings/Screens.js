import {AuditLogScreen} from './AuditLogScreen';
import {DepartmentScreen} from './DepartmentScreen';
import {OperatorScreen, OperatorsScreen} from './OperatorScreens';

export const settingsScreens = {
  editors: {
    Department: DepartmentScreen,
    Operators: OperatorsScreen,
    Operator: OperatorScreen,
    AuditLog: AuditLogScreen,
  },
};
