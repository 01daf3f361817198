export const ID = '00000000-0000-4000-8000-000000000001';
const CREATED = '2027-01-06T04:30:00.000Z';

export function sampleProfile(role = 'admin') {
  return {
    user: {
      id: ID,
      orgId: ID,
      name: 'Meera Rao',
      phone: '+919800000001',
      role,
      hospitalId: role === 'hospital' ? ID : null,
      active: true,
      pushToken: null,
      deletionRequestedAt: null,
    },
    organisation: {
      id: ID,
      name: 'Lifeline Ambulance',
      city: 'Jaipur',
      currency: 'INR',
      centre: { lat: 26.91, lon: 75.79 },
      address: null,
      phone: null,
      gstin: null,
      upiId: null,
      citySpeedKmh: 22,
      targetMinutes: 15,
      retentionYears: 3,
      maxDiscountPercent: null,
      pickupMinutes: 10,
      dropMinutes: 10,
      autoDispatch: false,
      standsOnly: false,
      autoStandby: false,
      createdAt: CREATED,
    },
    hospitalName: role === 'hospital' ? 'City Hospital' : null,
    managesMap: role === 'admin',
  };
}

export function sampleBooking(changes = {}) {
  const stop = {
    lat: 26.91,
    lon: 75.79,
    directions: null,
    approximate: false,
    arrivedAt: null,
    leftAt: null,
  };
  const unset =
    'hospitalId hospitalName patientReference referralSource seriesId returnOf vehicleId regNumber assignedType handover diversions driverId driverName driverPhone assignmentId routePolyline rateCard fixedPrice agreedFare fareFinal balance dispatchedAt acceptedAt dropAskedAt pickedUpAt droppedAt completedAt cancelledAt cancelReason erasureRequestedAt anonymisedAt';
  return {
    ...Object.fromEntries(unset.split(' ').map((field) => [field, null])),
    id: ID,
    orgId: ID,
    number: 'B-000123',
    version: 1,
    status: 'pending',
    priority: 'routine',
    needs: [],
    lacks: [],
    patientName: 'Asha Verma',
    patientAge: 64,
    patientSex: 'female',
    patientPhone: '+919800000009',
    condition: 'Chest pain',
    vehicleType: 'BLS',
    stops: [
      { ...stop, seq: 1, kind: 'pickup', address: 'Vaishali Nagar', boards: true },
      { ...stop, seq: 2, kind: 'drop', address: 'City Hospital', boards: false, lon: 75.81 },
    ],
    scheduledAt: CREATED,
    whenReady: false,
    arranged: false,
    plannedVehicleId: null,
    plannedRegNumber: null,
    paused: false,
    planned: false,
    code: '4821',
    codeAttempts: 0,
    routeKm: 25,
    source: 'road',
    legs: [],
    extras: [],
    fareQuoted: 130000,
    fareLines: [{ kind: 'base', label: 'Base fare', amount: 130000 }],
    waitingMinutes: 0,
    costs: [],
    paid: 0,
    billed: 0,
    inReview: 0,
    writtenOff: 0,
    createdBy: ID,
    createdAt: CREATED,
    ...changes,
  };
}

export function pageOf(...items) {
  return { items, nextCursor: null };
}
