import { create } from 'zustand';

export interface Toast {
  message: string;
  tone: 'good' | 'bad';
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast['tone'] = 'good'): void {
  useToast.setState({ toast: { message, tone } });
}
