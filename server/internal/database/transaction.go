package database

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

type transactionKey struct{}

type transaction struct {
	pgx.Tx
	commitCallbacks []func(context.Context)
	callbackKeys    map[string]bool
}

type executor interface {
	Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row
}

// RunInTransaction commits if operation returns nil and rolls back otherwise. Every query made with
// operation's context is part of the transaction, and a nested call joins the outer transaction.
func (db *DB) RunInTransaction(ctx context.Context, operation func(ctx context.Context) error) error {
	if getTransaction(ctx) != nil {
		return operation(ctx)
	}
	current := &transaction{callbackKeys: map[string]bool{}}
	err := pgx.BeginFunc(ctx, db.pool, func(tx pgx.Tx) error {
		current.Tx = tx
		return operation(context.WithValue(ctx, transactionKey{}, current))
	})
	if err != nil {
		return err
	}
	for _, callback := range current.commitCallbacks {
		RunAfterCommit(ctx, callback)
	}
	return nil
}

// CallInTransaction is RunInTransaction for an operation that returns a result.
func CallInTransaction[Result any](ctx context.Context, db *DB, operation func(ctx context.Context) (Result, error)) (Result, error) {
	var result Result
	err := db.RunInTransaction(ctx, func(ctx context.Context) (err error) {
		result, err = operation(ctx)
		return err
	})
	return result, err
}

// RunAfterCommit runs callback once the transaction of ctx commits, or at once outside a transaction.
// The callback's context is not cancelled when the client disconnects, because the data is already stored.
func RunAfterCommit(ctx context.Context, callback func(ctx context.Context)) {
	if current := getTransaction(ctx); current != nil {
		current.commitCallbacks = append(current.commitCallbacks, callback)
		return
	}
	callback(context.WithoutCancel(ctx))
}

// RunOnceAfterCommit is RunAfterCommit, except that a transaction runs only its first callback for each key.
func RunOnceAfterCommit(ctx context.Context, key string, callback func(ctx context.Context)) {
	if current := getTransaction(ctx); current != nil {
		if current.callbackKeys[key] {
			return
		}
		current.callbackKeys[key] = true
	}
	RunAfterCommit(ctx, callback)
}

// Exec runs a statement that returns no rows.
func (db *DB) Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	return db.getExecutor(ctx).Exec(ctx, sql, arguments...)
}

// Query runs a statement that returns rows.
func (db *DB) Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	return db.getExecutor(ctx).Query(ctx, sql, arguments...)
}

// QueryRow runs a statement that returns one row.
func (db *DB) QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row {
	return db.getExecutor(ctx).QueryRow(ctx, sql, arguments...)
}

func (db *DB) getExecutor(ctx context.Context) executor {
	if current := getTransaction(ctx); current != nil {
		return current
	}
	return db.pool
}

func getTransaction(ctx context.Context) *transaction {
	current, _ := ctx.Value(transactionKey{}).(*transaction)
	return current
}
