CREATE TABLE `glucose_readings` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`taken_at` text NOT NULL,
	`value_mg_dl` real NOT NULL,
	`source` text NOT NULL,
	`import_batch_id` text,
	`device_kind` text NOT NULL,
	`sensor_limit_flag` text,
	FOREIGN KEY (`import_batch_id`) REFERENCES `import_batches`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `glucose_readings_taken_at_value` ON `glucose_readings` (`taken_at`,`value_mg_dl`);--> statement-breakpoint
CREATE INDEX `glucose_readings_import_batch_id` ON `glucose_readings` (`import_batch_id`);--> statement-breakpoint
CREATE TABLE `import_batches` (
	`id` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL,
	`row_count` integer NOT NULL,
	`skipped_count` integer NOT NULL,
	`imported_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `removed_readings` (
	`taken_at` text NOT NULL,
	`value_mg_dl` real NOT NULL,
	`import_batch_id` text NOT NULL,
	PRIMARY KEY(`taken_at`, `value_mg_dl`),
	FOREIGN KEY (`import_batch_id`) REFERENCES `import_batches`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `meal_items` (
	`id` text PRIMARY KEY NOT NULL,
	`meal_id` text NOT NULL,
	`position` integer NOT NULL,
	`name` text NOT NULL,
	`portion_g` real NOT NULL,
	`carbs_per_100_g` real NOT NULL,
	`portion_unit` text NOT NULL,
	`source` text NOT NULL,
	`barcode` text,
	`edited` integer NOT NULL,
	`food_id` text,
	`emoji` text,
	`is_portion_assumed` integer NOT NULL,
	`has_stated_carbs` integer NOT NULL,
	`original_name` text,
	`alternatives` text NOT NULL,
	`carbs_g` real NOT NULL,
	`normalized_name` text NOT NULL,
	FOREIGN KEY (`meal_id`) REFERENCES `meals`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `meal_items_meal_id` ON `meal_items` (`meal_id`,`position`);--> statement-breakpoint
CREATE INDEX `meal_items_normalized_name` ON `meal_items` (`normalized_name`);--> statement-breakpoint
CREATE INDEX `meal_items_original_name` ON `meal_items` (`original_name`);--> statement-breakpoint
CREATE TABLE `meals` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`status` text NOT NULL,
	`eaten_at` text NOT NULL,
	`meal_type` text NOT NULL,
	`custom_title` text NOT NULL,
	`input_method` text NOT NULL,
	`photo_uri` text,
	`audio_uri` text,
	`transcript` text,
	`notes` text NOT NULL,
	`override_carbs_g` real,
	`is_override_inherited` integer NOT NULL,
	`confidence` text,
	`pending_analysis` text,
	`unrecognized_phrases` text NOT NULL,
	`dropped_item_count` integer NOT NULL,
	`is_favorite` integer NOT NULL,
	`is_low_treatment` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`title` text NOT NULL,
	`estimated_carbs_g` real NOT NULL,
	`search_text` text NOT NULL,
	`meal_key` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `meals_status_eaten_at` ON `meals` (`status`,`eaten_at`);--> statement-breakpoint
CREATE INDEX `meals_meal_key` ON `meals` (`meal_key`,`status`,`eaten_at`);--> statement-breakpoint
CREATE INDEX `meals_is_favorite` ON `meals` (`is_favorite`,`status`,`eaten_at`);--> statement-breakpoint
CREATE TABLE `product_cache` (
	`barcode` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`brand` text,
	`carbs_per_100_g` real,
	`serving_g` real,
	`portion_unit` text NOT NULL,
	`includes_fiber` integer NOT NULL,
	`is_prepared` integer NOT NULL,
	`fetched_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `user_products` (
	`barcode` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`carbs_per_100_g` real NOT NULL,
	`serving_g` real NOT NULL,
	`portion_unit` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `user_profile` (
	`id` text PRIMARY KEY NOT NULL,
	`auth_subject` text NOT NULL,
	`glucose_unit` text NOT NULL,
	`is_glucose_unit_confirmed` integer DEFAULT false NOT NULL,
	`subtracts_fiber` integer NOT NULL,
	`is_fiber_setting_confirmed` integer DEFAULT false NOT NULL,
	`import_time_zone` text,
	`last_exported_at` text,
	`disclaimer_accepted_at` text NOT NULL,
	`created_at` text NOT NULL
);
