package database

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

func registerTypes(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	types.RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC}})
	types.RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
	return nil
}

// uuidCodec copies a binary value into a uuid.UUID. By default pgx formats it as text for UUID.Scan to parse.
type uuidCodec struct {
	pgtype.UUIDCodec
}

func (c uuidCodec) PlanScan(types *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, isUUID := target.(*uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return uuidScanPlan{}
	}
	return c.UUIDCodec.PlanScan(types, oid, format, target)
}

type uuidScanPlan struct{}

// Scan leaves target unchanged for NULL, as UUID.Scan does.
func (uuidScanPlan) Scan(source []byte, target any) error {
	copy(target.(*uuid.UUID)[:], source)
	return nil
}
