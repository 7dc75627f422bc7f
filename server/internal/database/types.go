package database

import (
	"context"
	"encoding"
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

// uuidCodec copies the bytes of a uuid.UUID. By default pgx goes through the text of UUID.Value and UUID.Scan.
type uuidCodec struct {
	pgtype.UUIDCodec
}

func (c uuidCodec) PlanEncode(types *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	if _, hasBytes := value.(encoding.BinaryMarshaler); hasBytes && format == pgtype.BinaryFormatCode {
		return uuidCopyPlan{}
	}
	return c.UUIDCodec.PlanEncode(types, oid, format, value)
}

func (c uuidCodec) PlanScan(types *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, isUUID := target.(*uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return uuidCopyPlan{}
	}
	return c.UUIDCodec.PlanScan(types, oid, format, target)
}

type uuidCopyPlan struct{}

func (uuidCopyPlan) Encode(value any, buffer []byte) ([]byte, error) {
	encoded, err := value.(encoding.BinaryMarshaler).MarshalBinary()
	return append(buffer, encoded...), err
}

// Scan leaves target unchanged for NULL, as UUID.Scan does.
func (uuidCopyPlan) Scan(source []byte, target any) error {
	copy(target.(*uuid.UUID)[:], source)
	return nil
}
