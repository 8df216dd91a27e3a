import { create } from 'zustand';

import type { ReportTarget } from '@/api/moderation';

/** The content for which the reason sheet is open. */
export const useReportStore = create<{ target: ReportTarget | null }>()(() => ({ target: null }));
