package customer

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/customer/store"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

// CreateCustomer adds a customer whose email address is unique in the workspace.
func (s *Service) CreateCustomer(ctx context.Context, workspaceID uuid.UUID, input api.CustomerInput) (api.Customer, error) {
	var fields contactFields
	err := fields.applyChanges(api.CustomerChanges{Name: &input.Name, Email: &input.Email, Organization: input.Organization, Phone: input.Phone})
	if err != nil {
		return api.Customer{}, err
	}
	stored, isCreated, err := s.createIfMissing(ctx, workspaceID, fields)
	if err == nil && !isCreated {
		return api.Customer{}, newExistsError(stored.ID)
	}
	return stored, err
}

// FindOrCreateCustomer returns the customer with the email address. It never changes an existing customer,
// because anyone can claim an address. A blank name becomes the address's local part.
func (s *Service) FindOrCreateCustomer(ctx context.Context, workspaceID uuid.UUID, name, emailAddress string) (api.Customer, error) {
	address, err := textinput.ParseEmail("email", emailAddress)
	if err != nil {
		return api.Customer{}, err
	}
	localPart, _, _ := strings.Cut(address, "@")
	name = textinput.Truncate(cmp.Or(textinput.NormalizeLine(name), localPart), MaximumNameLength)
	stored, _, err := s.createIfMissing(ctx, workspaceID, contactFields{Name: name, Email: address})
	return stored, err
}

// UpdateCustomer changes the given contact fields.
func (s *Service) UpdateCustomer(ctx context.Context, workspaceID, customerID uuid.UUID, changes api.CustomerChanges) (api.Customer, error) {
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.saveChanges(ctx, workspaceID, customerID, changes); err != nil {
			return err
		}
		return s.notifyListeners(ctx, workspaceID, customerID)
	})
	if database.IsConstraintViolation(err, "customers_email_key") {
		existing, err := s.getCustomerByEmail(ctx, workspaceID, textinput.NormalizeEmail(*changes.Email))
		return api.Customer{}, cmp.Or(err, newExistsError(existing.ID))
	}
	if err != nil {
		return api.Customer{}, err
	}
	return s.GetCustomer(ctx, workspaceID, customerID)
}

func (s *Service) saveChanges(ctx context.Context, workspaceID, customerID uuid.UUID, changes api.CustomerChanges) error {
	row, err := s.queries.LockContactFields(ctx, store.LockContactFieldsParams{WorkspaceID: workspaceID, ID: customerID})
	if database.IsNoRows(err) {
		return apperror.NewNotFound("customer", customerID)
	}
	if err != nil {
		return fmt.Errorf("lock customer %s: %w", customerID, err)
	}
	fields := contactFields(row)
	if err := fields.applyChanges(changes); err != nil {
		return err
	}
	return s.queries.UpdateCustomer(ctx, store.UpdateCustomerParams{
		WorkspaceID: workspaceID, ID: customerID, Name: fields.Name, Email: fields.Email, Organization: fields.Organization, Phone: fields.Phone,
	})
}

func (s *Service) createIfMissing(ctx context.Context, workspaceID uuid.UUID, fields contactFields) (stored api.Customer, isCreated bool, err error) {
	rowCount, err := s.queries.CreateCustomerIfMissing(ctx, store.CreateCustomerIfMissingParams{
		WorkspaceID: workspaceID, Name: fields.Name, Email: fields.Email, Organization: fields.Organization, Phone: fields.Phone,
	})
	if err != nil {
		return api.Customer{}, false, fmt.Errorf("create customer in workspace %s: %w", workspaceID, err)
	}
	stored, err = s.getCustomerByEmail(ctx, workspaceID, fields.Email)
	return stored, rowCount > 0, err
}

func (s *Service) getCustomerByEmail(ctx context.Context, workspaceID uuid.UUID, address string) (api.Customer, error) {
	row, err := s.queries.GetCustomerByEmail(ctx, store.GetCustomerByEmailParams{WorkspaceID: workspaceID, Email: address})
	return convertCustomer(row), err
}

func newExistsError(customerID uuid.UUID) error {
	return apperror.New(apperror.KindConflict, "customer_exists", "email already belongs to customer %s", customerID).
		WithField("email").WithDetails(map[string]any{"customerId": customerID})
}
