import { createContext, type ReactNode, useCallback, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { TOAST_DURATION_MS } from '@/constants/timing';

import { useRequiredContext } from './required-context';

interface ToastAction {
	readonly label: string;
	readonly onPress: () => void;
	/** Keeps the toast until its action or its Close button is pressed. */
	readonly isPersistent?: boolean;
}

export interface Toast {
	readonly id: number;
	readonly message: string;
	readonly action?: ToastAction;
	readonly dismiss: () => void;
}

type ShowToast = (message: string, action?: ToastAction) => void;

const ShowToastContext = createContext<ShowToast | null>(null);
const ToastsContext = createContext<readonly Toast[] | null>(null);

export function ToastProvider({ children }: { readonly children: ReactNode }): ReactNode {
	const [toasts, setToasts] = useState<readonly Toast[]>([]);
	const nextId = useRef(0);

	const showToast = useCallback<ShowToast>((message, action) => {
		const id = nextId.current++;
		const dismiss = (): void => setToasts((shown) => shown.filter((toast) => toast.id !== id));
		// A repeated message replaces its earlier toast, unless that toast offers an action.
		setToasts((shown) => [
			...shown.filter((toast) => toast.action !== undefined || toast.message !== message),
			{ id, message, action, dismiss },
		]);
		if (!action?.isPersistent) setTimeout(dismiss, TOAST_DURATION_MS);
		AccessibilityInfo.announceForAccessibility(message);
	}, []);

	return (
		<ShowToastContext value={showToast}>
			<ToastsContext value={toasts}>{children}</ToastsContext>
		</ShowToastContext>
	);
}

export function useShowToast(): ShowToast {
	return useRequiredContext(ShowToastContext);
}

export function useToasts(): readonly Toast[] {
	return useRequiredContext(ToastsContext);
}
