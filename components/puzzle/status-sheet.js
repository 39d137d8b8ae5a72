import { STATUSES } from '../../catalog/status';
import { useTranslator } from '../../global/language';
import OptionSheet from '../ui/option-sheet';
import { STATUS_APPEARANCE } from './status-appearance';

export default function StatusSheet({ title, ...props }) {
  const { t } = useTranslator();
  const options = STATUSES.map((status) => ({
    value: status,
    label: t(`status.${status}`),
    icon: STATUS_APPEARANCE[status].icon,
    iconColor: STATUS_APPEARANCE[status].tone,
  }));
  return <OptionSheet title={title ?? t('actions.changeStatus')} options={options} {...props} />;
}
