import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CategoryScreen } from '@/components/prompts/category-screen';
import { findCategory } from '@/services/prompt-service';

export default function CategoryRoute(): ReactNode {
	const { categoryId } = useLocalSearchParams<{ categoryId: string }>();
	const category = findCategory(categoryId);
	return category ? <CategoryScreen category={category} /> : <Redirect href="/prompts" />;
}
