DROP INDEX `devices_search_key_index`;
DROP INDEX `devices_vehicle_id_index`;
DROP INDEX `vehicles_search_key_index`;
DROP INDEX `work_orders_list_index`;
CREATE INDEX `work_orders_completed_at_index` ON `work_orders` (`completed_at`) WHERE progress = 'completed';
CREATE INDEX `work_orders_list_index` ON `work_orders` (`synced_at`,`scheduled_at`,created_at desc,`progress`,`cancelled_at`,`id`,`number`,`vehicle_id`,`company_id`);