import Banknote from 'lucide-react-native/icons/banknote';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { i18n } from '../../i18n/i18n';
import type { Area } from '../model';

declare module '../model' {
  interface ScreenParams {
    Payroll: { month?: string; view?: string } | undefined;
    PayrollRules: undefined;
    MyPayslips: undefined;
    Payslip: { id: string };
    PayslipPdf: { id: string };
  }
}

const t = i18n.getFixedT(null, 'payroll');

export const payrollArea: Area = {
  screens: [
    {
      name: 'Payroll',
      path: 'payroll',
      audience: ['admin'],
      title: () => t('run.title'),
      menu: { icon: Banknote, group: 'payroll' },
      load: async () => (await import('../../screens/payroll/PayrollScreen')).PayrollScreen,
    },
    {
      name: 'PayrollRules',
      path: 'payroll/rules',
      audience: ['admin'],
      title: () => t('rules.title'),
      menu: { icon: SlidersHorizontal, group: 'payroll' },
      load: async () =>
        (await import('../../screens/payroll/PayrollRulesScreen')).PayrollRulesScreen,
    },
    {
      name: 'MyPayslips',
      path: 'payslips',
      audience: ['staff'],
      title: () => t('payslip.listTitle'),
      menu: { icon: ReceiptText, group: 'me' },
      load: async () => (await import('../../screens/payroll/MyPayslipsScreen')).MyPayslipsScreen,
    },
    {
      name: 'Payslip',
      path: 'payslips/:id',
      audience: ['staff'],
      title: () => t('payslip.title'),
      load: async () => (await import('../../screens/payroll/PayslipScreen')).PayslipScreen,
    },
    {
      name: 'PayslipPdf',
      path: 'payslips/:id/pdf',
      audience: ['staff', 'admin'],
      title: () => t('payslip.title'),
      load: async () => (await import('../../screens/payroll/PayslipPdfScreen')).PayslipPdfScreen,
    },
  ],
};
