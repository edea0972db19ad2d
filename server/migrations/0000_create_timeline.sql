CREATE TYPE "public"."call_level" AS ENUM('none', 'normal', 'more', 'extraMore');--> statement-breakpoint
CREATE TYPE "public"."noodle_amount" AS ENUM('less', 'normal', 'more', 'extra');--> statement-breakpoint
CREATE TABLE "daily_post_counts" (
	"author_id" uuid NOT NULL,
	"day" date NOT NULL,
	"post_count" integer NOT NULL,
	CONSTRAINT "daily_post_counts_day_author_id_pk" PRIMARY KEY("day","author_id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"author_id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"device_id_hash" text NOT NULL,
	"auth_token_hash" text NOT NULL,
	"request_sequence" integer DEFAULT 0 NOT NULL,
	"banned" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_device_id_hash_unique" UNIQUE("device_id_hash"),
	CONSTRAINT "devices_auth_token_hash_unique" UNIQUE("auth_token_hash")
);
--> statement-breakpoint
CREATE TABLE "post_tombstones" (
	"post_id" uuid PRIMARY KEY NOT NULL,
	"deleted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"nickname" text NOT NULL,
	"shop_id" text NOT NULL,
	"served_at" text NOT NULL,
	"timeline_day" date NOT NULL,
	"call_garlic" "call_level" NOT NULL,
	"call_veg" "call_level" NOT NULL,
	"call_fat" "call_level" NOT NULL,
	"call_seasoning" "call_level" NOT NULL,
	"noodle_amount" "noodle_amount" NOT NULL,
	"photo_key" text,
	"hidden" boolean DEFAULT false NOT NULL,
	"report_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"post_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	CONSTRAINT "reports_post_id_reporter_id_pk" PRIMARY KEY("post_id","reporter_id")
);
--> statement-breakpoint
ALTER TABLE "daily_post_counts" ADD CONSTRAINT "daily_post_counts_author_id_devices_author_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."devices"("author_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_devices_author_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."devices"("author_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_devices_author_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."devices"("author_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "posts_timeline_index" ON "posts" USING btree ("timeline_day","created_at","id") WHERE not "posts"."hidden";--> statement-breakpoint
CREATE INDEX "posts_moderation_index" ON "posts" USING btree ("created_at","id") WHERE "posts"."report_count" > 0 or "posts"."hidden";--> statement-breakpoint
CREATE INDEX "posts_author_id_index" ON "posts" USING btree ("author_id");--> statement-breakpoint
CREATE UNIQUE INDEX "posts_photo_key_index" ON "posts" USING btree ("photo_key") WHERE "posts"."photo_key" is not null;