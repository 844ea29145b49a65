export interface TagLabel {
	readonly id: string;
	readonly name: string;
}

export interface Tag extends TagLabel {
	/** ISO 8601 instant in UTC. */
	readonly createdAt: string;
	readonly scriptCount: number;
}
