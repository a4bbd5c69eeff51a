import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PurchaseProblem} from '../../hooks/usePurchaseFlow';
import {ProblemBanner} from '../common/ProblemBanner';

const APPEARANCES = {
  priceUnavailable: {icon: CloudOff, tone: 'danger'},
  unreachable: {icon: CloudOff, tone: 'danger'},
  declined: {icon: CreditCard, tone: 'danger'},
  pending: {icon: Clock, tone: 'accent'},
  notOwned: {icon: SearchX, tone: 'accent'},
} as const;

export function PurchaseProblemBanner({problem}: {problem: PurchaseProblem}): ReactElement {
  const {t} = useTranslation();
  return (
    <ProblemBanner
      {...APPEARANCES[problem]}
      title={t(`unlock.status.${problem}.title`)}
      description={t(`unlock.status.${problem}.description`)}
    />
  );
}
