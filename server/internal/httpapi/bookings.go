package httpapi

import (
	"context"
)

func (h *handlers) ListBookings(ctx context.Context, request ListBookingsRequestObject) (ListBookingsResponseObject, error) {
	bookings, err := h.Bookings.ListBookings(ctx, getActor(ctx), request.Params)
	return ListBookings200JSONResponse{Items: bookings}, err
}

func (h *handlers) ListUpcomingBookings(ctx context.Context, request ListUpcomingBookingsRequestObject) (ListUpcomingBookingsResponseObject, error) {
	bookings, err := h.Bookings.ListUpcomingBookings(ctx, getActor(ctx), request.Params.CustomerID)
	return ListUpcomingBookings200JSONResponse{Items: bookings}, err
}

func (h *handlers) ListSlots(ctx context.Context, _ ListSlotsRequestObject) (ListSlotsResponseObject, error) {
	slots, err := h.Bookings.ListFreeSlots(ctx, getActor(ctx))
	return ListSlots200JSONResponse{Items: slots}, err
}

func (h *handlers) GetBookingDefaults(ctx context.Context, _ GetBookingDefaultsRequestObject) (GetBookingDefaultsResponseObject, error) {
	defaults, err := h.Bookings.GetDefaults(ctx, getActor(ctx))
	return GetBookingDefaults200JSONResponse(defaults), err
}

func (h *handlers) CreateBooking(ctx context.Context, request CreateBookingRequestObject) (CreateBookingResponseObject, error) {
	booking, err := h.Bookings.CreateBooking(ctx, getActor(ctx), *request.Body)
	return CreateBooking201JSONResponse(booking), err
}

func (h *handlers) RescheduleBooking(ctx context.Context, request RescheduleBookingRequestObject) (RescheduleBookingResponseObject, error) {
	booking, err := h.Bookings.RescheduleBooking(ctx, getActor(ctx), request.ID, request.Body.StartsAt)
	return RescheduleBooking200JSONResponse(booking), err
}

func (h *handlers) CancelBooking(ctx context.Context, request CancelBookingRequestObject) (CancelBookingResponseObject, error) {
	booking, err := h.Bookings.CancelBooking(ctx, getActor(ctx), request.ID, request.Body.Reason)
	return CancelBooking200JSONResponse(booking), err
}
