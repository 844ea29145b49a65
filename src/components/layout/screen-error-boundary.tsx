import { Component, type ReactNode } from 'react';

import { i18n } from '@/i18n/translation';

import { FailureScreen } from './failure-screen';

interface ScreenErrorBoundaryProps {
	/** Called before the children are mounted again. */
	readonly onReset: () => void;
	readonly children: ReactNode;
}

/** Sits below the providers, so that drafts in memory survive an error in a screen. */
export class ScreenErrorBoundary extends Component<
	ScreenErrorBoundaryProps,
	{ hasError: boolean }
> {
	override state = { hasError: false };

	static getDerivedStateFromError(): { hasError: boolean } {
		return { hasError: true };
	}

	override render(): ReactNode {
		if (!this.state.hasError) return this.props.children;
		return (
			<FailureScreen
				title={i18n.t('startup.crashTitle')}
				message={i18n.t('startup.crashMessage')}
				onRetry={() => {
					this.props.onReset();
					this.setState({ hasError: false });
				}}
			/>
		);
	}
}
