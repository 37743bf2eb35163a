CREATE TABLE `activities` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`created_at` integer NOT NULL,
	`created_by_id` text NOT NULL,
	`updated_at` integer,
	`updated_by_id` text NOT NULL,
	`deleted_at` integer,
	`type` text NOT NULL,
	`person_id` text,
	`property_id` text,
	`deal_id` text,
	`call_outcome` text,
	`from_price` integer,
	`to_price` integer,
	`body` text
);

CREATE INDEX `activities_person` ON `activities` (`person_id`);
CREATE INDEX `activities_property` ON `activities` (`property_id`);
CREATE INDEX `activities_deal` ON `activities` (`deal_id`);
CREATE INDEX `activities_deleted` ON `activities` (`deleted_at`) WHERE deleted_at IS NOT NULL;
CREATE INDEX `activities_unconfirmed` ON `activities` (`updated_at`) WHERE updated_at IS NULL;
CREATE TABLE `appointment_people` (
	`appointment_id` text NOT NULL,
	`person_id` text NOT NULL,
	PRIMARY KEY(`person_id`, `appointment_id`)
);

CREATE TABLE `appointments` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`created_at` integer NOT NULL,
	`created_by_id` text NOT NULL,
	`updated_at` integer,
	`updated_by_id` text NOT NULL,
	`deleted_at` integer,
	`type` text NOT NULL,
	`starts_at` integer NOT NULL,
	`ends_at` integer NOT NULL,
	`property_id` text,
	`person_ids` text NOT NULL,
	`assignee_id` text NOT NULL,
	`status` text NOT NULL,
	`suggested_price` integer,
	`valuation_outcome` text,
	`lost_reason` text,
	`notes` text
);

CREATE INDEX `appointments_start` ON `appointments` (`starts_at`) WHERE deleted = 0;
CREATE INDEX `appointments_property` ON `appointments` (`property_id`,`starts_at`);
CREATE INDEX `appointments_open_valuations` ON `appointments` (`valuation_outcome`,`starts_at`) WHERE deleted = 0 AND type = 'valuation' AND status = 'attended' AND valuation_outcome IS NULL;
CREATE INDEX `appointments_deleted` ON `appointments` (`deleted_at`) WHERE deleted_at IS NOT NULL;
CREATE TABLE `deals` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`created_at` integer NOT NULL,
	`created_by_id` text NOT NULL,
	`updated_at` integer,
	`updated_by_id` text NOT NULL,
	`deleted_at` integer,
	`property_id` text NOT NULL,
	`applicant_id` text NOT NULL,
	`kind` text NOT NULL,
	`stage` text NOT NULL,
	`stage_entered_at` integer NOT NULL,
	`value` integer NOT NULL,
	`assignee_id` text NOT NULL,
	`fall_through_reason` text,
	`search_text` text DEFAULT '' NOT NULL
);

CREATE INDEX `deals_pipeline` ON `deals` (`kind`,`stage`,`stage_entered_at`,`assignee_id`,`value`,`deleted`) WHERE deleted = 0;
CREATE INDEX `deals_search` ON `deals` ((stage <> 'completed' AND stage <> 'fallen_through'),`stage_entered_at`,`search_text`,`deleted`) WHERE deleted = 0;
CREATE INDEX `deals_property` ON `deals` (`property_id`);
CREATE INDEX `deals_applicant` ON `deals` (`applicant_id`);
CREATE INDEX `deals_deleted` ON `deals` (`deleted_at`) WHERE deleted_at IS NOT NULL;
CREATE TABLE `stage_changes` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`created_at` integer NOT NULL,
	`created_by_id` text NOT NULL,
	`updated_at` integer,
	`updated_by_id` text NOT NULL,
	`deleted_at` integer,
	`deal_id` text NOT NULL,
	`from_stage` text NOT NULL,
	`to_stage` text NOT NULL,
	`by_id` text NOT NULL,
	`at` integer NOT NULL
);

CREATE INDEX `stage_changes_deal` ON `stage_changes` (`deal_id`);
CREATE INDEX `stage_changes_unconfirmed` ON `stage_changes` (`updated_at`) WHERE updated_at IS NULL;
CREATE TABLE `device_state` (
	`device_id` text PRIMARY KEY NOT NULL,
	`queue_account_id` text,
	`queue_agency_id` text,
	`identity` text,
	`preferences` text,
	`cursor` text,
	`database_epoch` text,
	`restore_epoch` text,
	`backup_version` integer DEFAULT 0 NOT NULL,
	`erased_person_ids` text DEFAULT '[]' NOT NULL,
	`needs_purge` integer DEFAULT false NOT NULL,
	`last_synced_at` integer,
	`first_sync_stored_count` integer DEFAULT 0 NOT NULL,
	`first_sync_total_count` integer
);

CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`created_at` integer NOT NULL,
	`created_by_id` text NOT NULL,
	`updated_at` integer,
	`updated_by_id` text NOT NULL,
	`deleted_at` integer,
	`display_name` text NOT NULL,
	`email` text NOT NULL,
	`phone` text,
	`role` text NOT NULL,
	`notify_appointments` integer NOT NULL,
	`notify_assignments` integer NOT NULL
);

CREATE TABLE `offers` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`created_at` integer NOT NULL,
	`created_by_id` text NOT NULL,
	`updated_at` integer,
	`updated_by_id` text NOT NULL,
	`deleted_at` integer,
	`deal_id` text NOT NULL,
	`amount` integer NOT NULL,
	`buyer_position` text,
	`status` text NOT NULL,
	`decided_at` integer,
	`decided_by_id` text,
	`applicant_confirmed_at` integer,
	`owner_confirmed_at` integer,
	`conditions` text
);

CREATE INDEX `offers_deal` ON `offers` (`deal_id`);
CREATE INDEX `offers_deleted` ON `offers` (`deleted_at`) WHERE deleted_at IS NOT NULL;
CREATE TABLE `people` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`created_at` integer NOT NULL,
	`created_by_id` text NOT NULL,
	`updated_at` integer,
	`updated_by_id` text NOT NULL,
	`deleted_at` integer,
	`first_name` text NOT NULL,
	`last_name` text NOT NULL,
	`roles` text NOT NULL,
	`phones` text NOT NULL,
	`emails` text NOT NULL,
	`address` text,
	`postcode` text,
	`owner_id` text NOT NULL,
	`requirement_kind` text,
	`min_price` integer,
	`max_price` integer,
	`min_bedrooms` integer,
	`postcode_districts` text NOT NULL,
	`buyer_position` text,
	`marketing_consent` text NOT NULL,
	`marketing_consent_at` integer,
	`erased_at` integer,
	`sort_key` text NOT NULL,
	`search_text` text NOT NULL,
	`notes` text
);

CREATE INDEX `people_list` ON `people` (`sort_key`,`search_text`,`roles`,`erased_at`,`deleted`) WHERE deleted = 0;
CREATE INDEX `people_requirements` ON `people` (`requirement_kind`,`max_price`,`min_price`,`min_bedrooms`,`postcode_districts`,`marketing_consent`,`buyer_position`,`sort_key`,`id`,`erased_at`,`deleted`) WHERE deleted = 0 AND requirement_kind IS NOT NULL;
CREATE INDEX `people_deleted` ON `people` (`deleted_at`) WHERE deleted_at IS NOT NULL;
CREATE TABLE `photo_uploads` (
	`id` text PRIMARY KEY NOT NULL,
	`property_id` text NOT NULL,
	`position` integer NOT NULL,
	`created_at` integer NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`deleted_at` integer,
	`error_code` text
);

CREATE INDEX `photo_uploads_property` ON `photo_uploads` (`property_id`);
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`created_at` integer NOT NULL,
	`created_by_id` text NOT NULL,
	`updated_at` integer,
	`updated_by_id` text NOT NULL,
	`deleted_at` integer,
	`property_id` text NOT NULL,
	`path` text NOT NULL,
	`position` integer NOT NULL
);

CREATE INDEX `photos_property` ON `photos` (`property_id`,`position`);
CREATE INDEX `photos_deleted` ON `photos` (`deleted_at`) WHERE deleted_at IS NOT NULL;
CREATE TABLE `properties` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`created_at` integer NOT NULL,
	`created_by_id` text NOT NULL,
	`updated_at` integer,
	`updated_by_id` text NOT NULL,
	`deleted_at` integer,
	`address_line` text NOT NULL,
	`town` text NOT NULL,
	`postcode` text NOT NULL,
	`kind` text NOT NULL,
	`price` integer NOT NULL,
	`bedrooms` integer NOT NULL,
	`status` text NOT NULL,
	`owner_person_id` text,
	`listed_at` integer,
	`sort_key` text NOT NULL,
	`search_text` text NOT NULL,
	`access_notes` text,
	`description` text,
	`notes` text
);

CREATE INDEX `properties_list` ON `properties` (`sort_key`,`search_text`,`status`,`kind`,`deleted`) WHERE deleted = 0;
CREATE INDEX `properties_owner` ON `properties` (`owner_person_id`);
CREATE INDEX `properties_deleted` ON `properties` (`deleted_at`) WHERE deleted_at IS NOT NULL;
CREATE TABLE `failed_changes` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`table` text NOT NULL,
	`record_id` text NOT NULL,
	`op` text NOT NULL,
	`group_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`payload` text NOT NULL,
	`error_code` text NOT NULL
);

CREATE INDEX `failed_changes_group` ON `failed_changes` (`group_id`);
CREATE TABLE `pending_changes` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`table` text NOT NULL,
	`record_id` text NOT NULL,
	`op` text NOT NULL,
	`group_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`payload` text NOT NULL,
	`base_updated_at` integer,
	`server_error_count` integer DEFAULT 0 NOT NULL
);

CREATE INDEX `pending_changes_record` ON `pending_changes` (`table`,`record_id`);
CREATE TABLE `unverified_records` (
	`table` text NOT NULL,
	`record_id` text NOT NULL,
	PRIMARY KEY(`table`, `record_id`)
);

CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`created_at` integer NOT NULL,
	`created_by_id` text NOT NULL,
	`updated_at` integer,
	`updated_by_id` text NOT NULL,
	`deleted_at` integer,
	`title` text NOT NULL,
	`due_at` integer,
	`done` integer NOT NULL,
	`done_at` integer,
	`assignee_id` text NOT NULL,
	`link_type` text,
	`link_id` text,
	`search_text` text NOT NULL
);

CREATE INDEX `tasks_list` ON `tasks` (`done_at`,`due_at`,`assignee_id`,`deleted`,`search_text`) WHERE deleted = 0;
CREATE INDEX `tasks_link` ON `tasks` (`link_id`);
CREATE INDEX `tasks_deleted` ON `tasks` (`deleted_at`) WHERE deleted_at IS NOT NULL;
CREATE TABLE `viewing_feedback` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted` integer NOT NULL,
	`created_at` integer NOT NULL,
	`created_by_id` text NOT NULL,
	`updated_at` integer,
	`updated_by_id` text NOT NULL,
	`deleted_at` integer,
	`appointment_id` text NOT NULL,
	`property_id` text,
	`person_id` text,
	`interest` text NOT NULL,
	`price_opinion` text,
	`vendor_told_at` integer,
	`vendor_comment` text,
	`private_note` text
);

CREATE INDEX `viewing_feedback_appointment` ON `viewing_feedback` (`appointment_id`);
CREATE INDEX `viewing_feedback_property` ON `viewing_feedback` (`property_id`);
CREATE INDEX `viewing_feedback_person` ON `viewing_feedback` (`person_id`);
CREATE INDEX `viewing_feedback_untold` ON `viewing_feedback` (`vendor_told_at`,`property_id`,`created_at`,`deleted`) WHERE deleted = 0 AND vendor_told_at IS NULL;
CREATE INDEX `viewing_feedback_deleted` ON `viewing_feedback` (`deleted_at`) WHERE deleted_at IS NOT NULL;