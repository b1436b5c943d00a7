from doorpath.routing import create_blueprint

blueprint = create_blueprint("photos", __name__)
