package auth

import (
	"context"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/auth/store"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/schedule"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

const maximumDisplayNameLength = 100

// NewUser holds the fields of an account. Without a Password the user cannot sign in until they set one.
type NewUser struct {
	Email       string
	DisplayName string
	Password    string
	Locale      api.Locale
	Timezone    string
}

// CreateUser creates an account.
func (s *Service) CreateUser(ctx context.Context, input NewUser) (api.User, error) {
	address, err := textinput.ParseEmail("email", input.Email)
	if err != nil {
		return api.User{}, err
	}
	displayName, err := textinput.ParseLine("name", input.DisplayName, maximumDisplayNameLength)
	if err != nil {
		return api.User{}, err
	}
	var passwordHash []byte
	if input.Password != "" {
		if passwordHash, err = s.hashPassword(input.Password); err != nil {
			return api.User{}, err
		}
	}
	user, err := s.queries.CreateUser(ctx, store.CreateUserParams{
		Email: address, DisplayName: displayName, Locale: string(input.Locale), Timezone: input.Timezone, PasswordHash: passwordHash,
	})
	return convertUser(user), err
}

// GetUser returns the user with the given id.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (api.User, error) {
	user, err := s.queries.GetUser(ctx, userID)
	return convertUser(user), err
}

// GetUserByEmail returns the user with the given address, or an error of KindNotFound.
func (s *Service) GetUserByEmail(ctx context.Context, address string) (api.User, error) {
	user, err := s.queries.GetUserByEmail(ctx, textinput.NormalizeEmail(address))
	if database.IsNoRows(err) {
		return api.User{}, apperror.NewNotFound("user", address)
	}
	return convertUser(user), err
}

// UpdateUser changes the user's locale or timezone.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, changes api.UserChanges) (api.User, error) {
	if changes.Timezone != nil {
		if _, err := schedule.LoadLocation("timezone", *changes.Timezone); err != nil {
			return api.User{}, err
		}
	}
	user, err := s.queries.UpdateUser(ctx, store.UpdateUserParams{ID: userID, Locale: (*string)(changes.Locale), Timezone: changes.Timezone})
	return convertUser(user), err
}

func convertUser(user store.User) api.User {
	return api.User{
		ID:          user.ID,
		Email:       user.Email,
		DisplayName: user.DisplayName,
		Locale:      api.Locale(user.Locale),
		Timezone:    user.Timezone,
		MfaEnabled:  hasTwoFactor(user),
	}
}
