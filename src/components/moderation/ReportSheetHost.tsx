import { useReportStore } from '@/stores/reportStore';

import { ReportSheet } from './ReportSheet';

export function ReportSheetHost() {
  const target = useReportStore((state) => state.target);
  const closeSheet = () => useReportStore.setState({ target: null });
  return target && <ReportSheet target={target} onClose={closeSheet} />;
}
