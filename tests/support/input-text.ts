import { screen } from 'expo-router/testing-library';

/**
 * Returns the text that the app handed to the editor input named `label`. It is the `defaultValue`
 * on iOS and a child on Android, and typing does not change it.
 */
export function getMountedText(label) {
	const { defaultValue, children } = screen.getByLabelText(label).props;
	return defaultValue ?? children.props.children;
}
