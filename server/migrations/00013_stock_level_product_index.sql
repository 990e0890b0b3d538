-- +goose Up
-- Deleting an organization cascades from each product to its stock levels. Without this
-- index, each of those lookups scans all levels of the organization.
CREATE INDEX ON stock_levels (product_id);
