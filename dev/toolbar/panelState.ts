import { create } from 'zustand';

export const useIsPanelOpen = create(() => false);
