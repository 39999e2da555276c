CREATE TABLE `unconfirmed_records` (
	`id` text PRIMARY KEY NOT NULL
);
