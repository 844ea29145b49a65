import { createContext, type ReactNode, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { SHEET_CLOSE_DURATION_MS } from '@/constants/timing';

import { useRequiredContext } from './required-context';

export interface ConfirmationRequest {
	readonly title: string;
	readonly message: string;
	readonly confirmLabel: string;
	readonly isDestructive?: boolean;
}

interface SheetOptions {
	/** When false, only the content's `close` ends the sheet. Defaults to true. */
	readonly isDismissible?: boolean;
}

export interface SheetOverlay {
	readonly kind: 'sheet';
	readonly id: number;
	readonly content: ReactNode;
	readonly isDismissible: boolean;
	readonly isClosing: boolean;
	readonly dismiss: () => void;
}

export interface DialogOverlay {
	readonly kind: 'dialog';
	readonly id: number;
	readonly request: ConfirmationRequest;
	readonly accept: () => void;
	readonly dismiss: () => void;
}

export type Overlay = SheetOverlay | DialogOverlay;

/** Dismisses `overlay`, unless it is a sheet that only its content may close. */
export function requestDismissal(overlay: Overlay): void {
	if (overlay.kind === 'dialog' || overlay.isDismissible) overlay.dismiss();
}

interface OverlayActions {
	/**
	 * Shows a bottom sheet. Resolves once it has left the screen, with the argument of `close`, or
	 * with undefined if it was dismissed. `renderContent` runs once, so the content owns its state.
	 */
	readonly presentSheet: <Result = void>(
		renderContent: (close: (result?: Result) => void) => ReactNode,
		options?: SheetOptions,
	) => Promise<Result | undefined>;
	/** Shows a confirmation dialog and resolves with whether it was accepted. */
	readonly requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
}

const OverlayActionsContext = createContext<OverlayActions | null>(null);
const OverlayStackContext = createContext<readonly Overlay[] | null>(null);

type StackUpdate = (update: (stack: readonly Overlay[]) => readonly Overlay[]) => void;

function createOverlayActions(updateStack: StackUpdate): OverlayActions {
	let nextId = 0;

	function pushOverlay(overlay: Overlay): void {
		Keyboard.dismiss();
		updateStack((stack) => [...stack, overlay]);
	}

	function removeOverlay(id: number): void {
		updateStack((stack) => stack.filter((overlay) => overlay.id !== id));
	}

	return {
		presentSheet: (renderContent, { isDismissible = true } = {}) =>
			new Promise((resolve) => {
				const id = nextId++;
				const close: Parameters<typeof renderContent>[0] = (result) => {
					Keyboard.dismiss();
					updateStack((stack) =>
						stack.map((item) => (item.id === id ? { ...item, isClosing: true } : item)),
					);
					setTimeout(() => {
						removeOverlay(id);
						resolve(result);
					}, SHEET_CLOSE_DURATION_MS);
				};
				pushOverlay({
					kind: 'sheet',
					id,
					content: renderContent(close),
					isDismissible,
					isClosing: false,
					dismiss: () => close(),
				});
			}),

		requestConfirmation: (request) =>
			new Promise((resolve) => {
				const id = nextId++;
				const close = (isAccepted: boolean): void => {
					removeOverlay(id);
					resolve(isAccepted);
				};
				pushOverlay({
					kind: 'dialog',
					id,
					request,
					accept: () => close(true),
					dismiss: () => close(false),
				});
			}),
	};
}

export function OverlayProvider({ children }: { readonly children: ReactNode }): ReactNode {
	const [stack, setStack] = useState<readonly Overlay[]>([]);
	const actions = useMemo(() => createOverlayActions(setStack), []);
	return (
		<OverlayActionsContext value={actions}>
			<OverlayStackContext value={stack}>{children}</OverlayStackContext>
		</OverlayActionsContext>
	);
}

export function useOverlayActions(): OverlayActions {
	return useRequiredContext(OverlayActionsContext);
}

/** Returns the open sheets and dialogs, the top one last. */
export function useOverlayStack(): readonly Overlay[] {
	return useRequiredContext(OverlayStackContext);
}
