-- name: GetCustomer :one
SELECT * FROM customer_details WHERE workspace_id = @workspace_id AND id = @id;

-- name: GetCustomerByEmail :one
SELECT * FROM customer_details WHERE workspace_id = @workspace_id AND email = @email;

-- name: CreateCustomerIfMissing :execrows
INSERT INTO customers (workspace_id, name, email, organization, phone)
VALUES (@workspace_id, @name, @email, @organization, @phone)
ON CONFLICT (workspace_id, email) DO NOTHING;

-- name: LockContactFields :one
SELECT name, email, organization, phone FROM customers WHERE workspace_id = @workspace_id AND id = @id FOR NO KEY UPDATE;

-- name: UpdateCustomer :exec
UPDATE customers SET name = @name, email = @email, organization = @organization, phone = @phone
WHERE workspace_id = @workspace_id AND id = @id;
