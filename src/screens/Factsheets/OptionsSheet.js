import { Sheet } from '../../components';
import { FactsheetPanel } from '../../components/FactsheetPanel/FactsheetPanel';
import { useResource } from '../../hooks/useResource';
import { getFund } from '../../services/fundService';

export function OptionsSheet({ fund, funds, onClose }) {
  const detail = useResource(getFund, fund.id);
  return (
    <Sheet title={funds.getUniqueFundName(fund.id)} onClose={onClose}>
      <FactsheetPanel fund={{ ...detail.data, ...fund }} funds={funds} />
    </Sheet>
  );
}
