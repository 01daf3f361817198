UPDATE trip_bills SET trip = trip || jsonb_build_object('relievedRegNumber', reg_number)
FROM bookings JOIN vehicles ON vehicles.id = (bookings.handover ->> 'vehicleId')::uuid
WHERE bookings.id = trip_bills.booking_id;
